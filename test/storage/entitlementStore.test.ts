import {createFakeServices} from '../../dev/fakes/fakeServices';
import {
  DeclinedError,
  OfflineError,
  PurchaseCancelledError,
  PurchasePendingError,
} from '../../src/services/billingErrors';
import {PRO_PRODUCT_IDS} from '../../src/services/BillingService';
import {createEntitlementStore} from '../../src/storage/entitlementStore';
import {DAY_MS, flushPromises, launchStores} from './storeHarness';

const PRODUCT_ID = PRO_PRODUCT_IDS.month;
const CHECK_TIME = '2027-02-01T09:00:00.000Z';

async function launchWithPlan(isPro) {
  const services = createFakeServices();
  services.clock.setTime(CHECK_TIME);
  services.billing.setIsPro(isPro);
  const {entitlementStore} = await launchStores(services);
  return {services, store: entitlementStore, ...services};
}

test('caches a successful check with its time', async () => {
  const {keyValueStore} = await launchWithPlan(true);

  expect(JSON.parse(keyValueStore.values.entitlement)).toEqual({
    isPro: true,
    productId: 'perdoor.pro.yearly',
    expiresAt: null,
    checkedAt: CHECK_TIME,
  });
});

test('applies the cache while the launch check is pending', async () => {
  const {services, billing} = await launchWithPlan(true);
  billing.holdEntitlementChecks();
  const store = createEntitlementStore(services);

  store.checkEntitlement();
  await flushPromises();

  expect(store.getSnapshot().isPro).toBe(true);
});

test('leaves the cache unchanged after a failed check', async () => {
  const {store, billing, clock, keyValueStore} = await launchWithPlan(true);
  const rawCache = keyValueStore.values.entitlement;
  billing.setMode('offline');
  clock.advanceTime(DAY_MS);

  await store.checkEntitlement();
  await flushPromises();

  expect(keyValueStore.values.entitlement).toBe(rawCache);
});

describe.each([
  ['7 days less 1 ms', 7 * DAY_MS - 1, true],
  ['7 days', 7 * DAY_MS, false],
  ['minus 1 day', -DAY_MS, true],
  ['minus 1 day and 1 ms', -DAY_MS - 1, false],
])('offline with a Pro cache aged %s', (_description, ageMs, isPro) => {
  async function ageCacheOffline() {
    const app = await launchWithPlan(true);
    app.billing.setMode('offline');
    app.clock.advanceTime(ageMs);
    return app;
  }
  const expected = {isPro, isUnconfirmed: !isPro};

  test(`a launch gives isPro ${isPro}`, async () => {
    const {services} = await ageCacheOffline();

    const {entitlementStore} = await launchStores(services);

    expect(entitlementStore.getSnapshot()).toMatchObject(expected);
  });

  test(`a later check gives isPro ${isPro}`, async () => {
    const {store} = await ageCacheOffline();

    await store.checkEntitlement();

    expect(store.getSnapshot()).toMatchObject(expected);
  });
});

test('does not report an expired free cache as unconfirmed', async () => {
  const {store, billing, clock} = await launchWithPlan(false);
  billing.setMode('offline');
  clock.advanceTime(30 * DAY_MS);

  await store.checkEntitlement();

  expect(store.getSnapshot().isUnconfirmed).toBe(false);
});

test.each([
  {isPro: true, expiresAt: '2020-01-01T00:00:00Z'},
  {isPro: false, expiresAt: '2040-01-01T00:00:00Z'},
])('takes isPro $isPro despite expiresAt $expiresAt', async answer => {
  const {store, billing} = await launchWithPlan(!answer.isPro);
  billing.setEntitlement({...answer, productId: PRODUCT_ID});

  await store.checkEntitlement();

  expect(store.getSnapshot()).toMatchObject(answer);
});

test('keeps the snapshot when a check changes nothing', async () => {
  const {store} = await launchWithPlan(true);
  const snapshot = store.getSnapshot();

  await store.checkEntitlement();

  expect(store.getSnapshot()).toBe(snapshot);
});

test('discards a check that answers after a later check', async () => {
  const {store, billing} = await launchWithPlan(false);
  const releaseFirstCheck = billing.holdEntitlementChecks();
  const firstCheck = store.checkEntitlement();
  await flushPromises();
  billing.setIsPro(true);
  billing.holdEntitlementChecks()();
  await store.checkEntitlement();

  releaseFirstCheck();
  await firstCheck;

  expect(store.getSnapshot().isPro).toBe(true);
});

describe.each(['purchase', 'restore'])('%s', actionName => {
  async function launchBeforeAction() {
    const app = await launchWithPlan(false);
    app.billing.addRestorablePurchase();
    return {...app, runAction: () => app.store.actions[actionName](PRODUCT_ID)};
  }

  test('grants Pro through an offline restart', async () => {
    const {services, billing, runAction} = await launchBeforeAction();

    await runAction();

    await flushPromises();
    billing.setMode('offline');
    const {entitlementStore} = await launchStores(services);
    expect(entitlementStore.getSnapshot().isPro).toBe(true);
  });

  test('discards the answer to a check that started earlier', async () => {
    const {store, billing, runAction} = await launchBeforeAction();
    const releaseCheck = billing.holdEntitlementChecks();
    const check = store.checkEntitlement();
    await flushPromises();

    await runAction();
    releaseCheck();
    await check;

    expect(store.getSnapshot().isPro).toBe(true);
  });

  test('rejects when the device is offline', async () => {
    const {connectivity, runAction} = await launchBeforeAction();
    connectivity.setIsOffline(true);

    await expect(runAction()).rejects.toBeInstanceOf(OfflineError);
  });

  test.each([
    ['offline', OfflineError],
    ['refusing', DeclinedError],
    ['cancelled', PurchaseCancelledError],
  ])('rejects and grants nothing in %s mode', async (mode, errorClass) => {
    const {store, billing, runAction} = await launchBeforeAction();
    billing.setMode(mode);

    await expect(runAction()).rejects.toBeInstanceOf(errorClass);
    expect(store.getSnapshot().isPro).toBe(false);
  });
});

test('grants a pending purchase at the first check after its approval', async () => {
  const {store, billing} = await launchWithPlan(false);
  billing.setMode('pending');
  await expect(store.actions.purchase(PRODUCT_ID)).rejects.toBeInstanceOf(
    PurchasePendingError,
  );

  billing.approvePendingPurchase();
  await store.checkEntitlement();

  expect(store.getSnapshot()).toMatchObject({
    isPro: true,
    productId: PRODUCT_ID,
  });
});

test('resolves a restore that finds nothing with isPro false', async () => {
  const {store} = await launchWithPlan(false);

  expect((await store.actions.restore()).isPro).toBe(false);
});
