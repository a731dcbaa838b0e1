import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {DesktopPreview} from './browser/DesktopPreview';
import {emulateFontScale} from './browser/fontScale';
import './browser/preview.css';
import {createPreviewServices} from './browser/previewServices';

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// DesktopPreview loads this page again, in a frame of phone width.
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  root.render(<DesktopPreview />);
} else {
  const query = new URLSearchParams(location.search);
  if (query.has('fontScale')) {
    emulateFontScale(Number(query.get('fontScale')));
  }
  const services = createPreviewServices(query);
  window.previewServices = services;
  root.render(<App services={services} />);
}
