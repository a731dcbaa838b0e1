import {PRO_PRODUCT_IDS} from '../../src/services/BillingService';
import {createAppStores} from '../../src/storage/appStores';
import {buildDeal} from '../support/dealBuilders';
import {
  buildDeals,
  createServicesWithDeals,
  flushPromises,
  launchStores,
} from './storeHarness';

const WRITES = {
  new: actions => actions.saveDeal(buildDeal(), null),
  duplicate: (actions, dealId) => actions.duplicateDeal(dealId),
  import: actions => actions.importDeals([buildDeal()]),
  edit: (actions, dealId) => actions.saveDeal(buildDeal(), dealId),
  delete: (actions, dealId) => actions.deleteDeal(dealId),
};

describe.each([
  {dealCount: 2, isPro: false, blockedWrites: []},
  {dealCount: 3, isPro: false, blockedWrites: ['new', 'duplicate', 'import']},
  {
    dealCount: 4,
    isPro: false,
    blockedWrites: ['new', 'duplicate', 'import', 'edit'],
  },
  {dealCount: 4, isPro: true, blockedWrites: []},
])(
  'with $dealCount deals and isPro $isPro',
  ({dealCount, isPro, blockedWrites}) => {
    test.each(
      Object.keys(WRITES).map(name => [
        name,
        blockedWrites.includes(name) ? 'limitReached' : 'ok',
      ]),
    )('%s gives %s', async (writeName, expected) => {
      const deals = buildDeals(dealCount);
      const {dealStore} = await launchStores(
        createServicesWithDeals(deals, {isPro}),
      );

      const result = await WRITES[writeName](dealStore.actions, deals[0].id);

      expect(result.ok ? 'ok' : result.failure).toBe(expected);
    });
  },
);

test('keeps every deal readable after Pro ends', async () => {
  const deals = buildDeals(5);

  const {dealStore} = await launchStores(createServicesWithDeals(deals));

  expect(dealStore.getSnapshot().deals).toEqual(deals);
});

test('imports in file order as many deals as fit', async () => {
  const {dealStore} = await launchStores(
    createServicesWithDeals(buildDeals(1)),
  );
  const [first, second, third] = buildDeals(3);

  expect(await dealStore.actions.importDeals([first, second, third])).toEqual({
    ok: true,
    importedDeals: [first, second],
    skippedDeals: [third],
  });
});

test('gives the last free slot to only one of two overlapping saves', async () => {
  const {dealStore} = await launchStores(
    createServicesWithDeals(buildDeals(2)),
  );

  const results = await Promise.all([
    WRITES.new(dealStore.actions),
    WRITES.new(dealStore.actions),
  ]);

  expect(results.map(result => result.ok)).toEqual([true, false]);
});

test('applies the limit for new deals to the edit of a deleted deal', async () => {
  const {dealStore} = await launchStores(
    createServicesWithDeals(buildDeals(3)),
  );

  const result = await WRITES.edit(dealStore.actions, 'deleted-id');

  expect(result.failure).toBe('limitReached');
});

test('lifts the limit when a purchase resolves, even if caching it fails', async () => {
  const services = createServicesWithDeals(buildDeals(3));
  const {dealStore, entitlementStore} = await launchStores(services);
  services.keyValueStore.setWriteFailure(['entitlement']);

  await entitlementStore.actions.purchase(PRO_PRODUCT_IDS.year);

  expect((await WRITES.new(dealStore.actions)).ok).toBe(true);
});

test('waits for the cached entitlement before it checks the limit', async () => {
  const services = createServicesWithDeals(buildDeals(3), {isPro: true});
  await launchStores(services);
  const {dealStore} = createAppStores(services);
  await dealStore.actions.loadDeals();
  const releaseReads = services.keyValueStore.holdReads();

  const saving = WRITES.new(dealStore.actions);
  await flushPromises();
  releaseReads();

  expect((await saving).ok).toBe(true);
});
