import type {AppServices} from '../services/AppServices';
import {createDealStore, type DealStore} from './dealStore';
import {createDraftStore, type DraftStore} from './draftStore';
import {
  createEntitlementStore,
  type EntitlementStore,
} from './entitlementStore';
import {createSettingsStore, type SettingsStore} from './settingsStore';

type AppStores = {
  dealStore: DealStore;
  draftStore: DraftStore;
  entitlementStore: EntitlementStore;
  settingsStore: SettingsStore;
};

/** Performs no I/O: see `loadAppStores`. */
export function createAppStores(services: AppServices): AppStores {
  const entitlementStore = createEntitlementStore(services);
  return {
    dealStore: createDealStore(services, async () => {
      await entitlementStore.load();
      return entitlementStore.getSnapshot().isPro;
    }),
    draftStore: createDraftStore(services.keyValueStore),
    entitlementStore,
    settingsStore: createSettingsStore(services.keyValueStore),
  };
}

/** Resolves when the read of each key has succeeded or failed. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.dealStore.actions.loadDeals(),
    stores.draftStore.load(),
    stores.entitlementStore.load(),
    stores.settingsStore.load(),
  ]);
}
