import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createAppStores, loadAppStores} from '../../src/storage/appStores';
import {buildDeal} from '../support/dealBuilders';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Resolves after every promise chain that is not held by a fake has settled. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function buildDeals(count) {
  return Array.from({length: count}, () => buildDeal());
}

/** Fake services whose storage holds `records` under `deals`. */
export function createServicesWithDeals(records, {isPro = false} = {}) {
  const services = createFakeServices();
  services.keyValueStore.values.deals = JSON.stringify(records);
  services.billing.setIsPro(isPro);
  return services;
}

/** Starts new stores over `services`, as an app launch does. */
export async function launchStores(services) {
  const stores = createAppStores(services);
  await loadAppStores(stores);
  await stores.entitlementStore.checkEntitlement();
  await flushPromises();
  return stores;
}
