import {useRef} from 'react';
import type {FakeBillingMode} from '../fakes/fakeBillingService';
import {pickBrowserFile} from './browserFileService';
import {BILLING_MODES, type PreviewServices} from './previewServices';

const query = new URLSearchParams(location.search);

function restartWithDeals(dealCount: number): void {
  localStorage.clear();
  query.set('deals', String(dealCount));
  location.assign(`?${query}`);
}

/** The app in a phone-sized frame, beside the controls of its fakes. */
export function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  /** Changes the fakes, then sends the app the event of a return to the foreground. */
  function updateServices(update: (services: PreviewServices) => void) {
    const frameWindow = frameRef.current?.contentWindow;
    if (frameWindow) {
      update(frameWindow.previewServices);
      frameWindow.document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  async function openDealFile() {
    const file = await pickBrowserFile();
    if (file) {
      updateServices(({files}) => files.openFile(file));
    }
  }

  return (
    <main className="desktop">
      <iframe ref={frameRef} title="Perdoor" src={location.href} />
      <aside>
        <h1>Perdoor preview</h1>
        <p>The real app, with a fake store and this browser's storage.</p>
        <label>
          Plan
          <select
            defaultValue={query.get('plan') ?? 'free'}
            onChange={({target}) =>
              updateServices(({billing}) =>
                billing.setIsPro(target.value === 'pro'),
              )
            }>
            <option>free</option>
            <option>pro</option>
          </select>
        </label>
        <label>
          Store
          <select
            defaultValue={query.get('billing') ?? 'normal'}
            onChange={({target}) =>
              updateServices(({billing}) =>
                billing.setMode(target.value as FakeBillingMode),
              )
            }>
            {BILLING_MODES.map(mode => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        <button
          onClick={() =>
            updateServices(({billing}) => billing.approvePendingPurchase())
          }>
          Approve a pending purchase
        </button>
        <button
          onClick={() =>
            updateServices(({billing}) => billing.addRestorablePurchase())
          }>
          Add a purchase to restore
        </button>
        <button onClick={openDealFile}>Open a file from another app</button>
        <button onClick={() => restartWithDeals(3)}>
          Erase and add 3 sample deals
        </button>
        <button onClick={() => restartWithDeals(0)}>Erase everything</button>
      </aside>
    </main>
  );
}
