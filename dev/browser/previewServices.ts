import {version} from '../../package.json';
import {
  createFakeBillingService,
  type FakeBillingMode,
} from '../fakes/fakeBillingService';
import {createFakeServices} from '../fakes/fakeServices';
import {createSampleDeals} from '../sampleDeals';
import {createBrowserFileService} from './browserFileService';

export const BILLING_MODES: FakeBillingMode[] = [
  'normal',
  'slow',
  'offline',
  'refusing',
  'cancelled',
  'pending',
];

/** Builds the preview's services from the `plan`, `deals` and `billing` parameters. */
export function createPreviewServices(query: URLSearchParams) {
  const sampleDealCount = Number(query.get('deals'));
  const storedDeals = localStorage.getItem('deals') ?? '[]';
  if (sampleDealCount > 0 && storedDeals === '[]') {
    const deals = createSampleDeals(sampleDealCount, new Date());
    localStorage.setItem('deals', JSON.stringify(deals));
  }

  return createFakeServices({
    billing: createFakeBillingService({
      isPro: query.get('plan') === 'pro',
      mode: BILLING_MODES.find(mode => mode === query.get('billing')),
    }),
    keyValueStore: {
      getItem: async (key: string) => localStorage.getItem(key),
      setItem: async (key: string, value: string) =>
        localStorage.setItem(key, value),
    },
    files: createBrowserFileService(),
    appVersion: version,
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  });
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** For the desktop controls and the browser tests. */
    previewServices: PreviewServices;
  }
}
