import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {DesktopPreview} from './browser/DesktopPreview';
import './browser/preview.css';
import {createPreviewServices} from './browser/previewServices';

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// DesktopPreview loads this page again, in a frame of phone width.
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  root.render(<DesktopPreview />);
} else {
  const services = createPreviewServices(new URLSearchParams(location.search));
  window.previewServices = services;
  root.render(<App services={services} />);
}
