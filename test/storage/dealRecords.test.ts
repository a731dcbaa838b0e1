import {parseDealFile, serializeDealFile} from '../../src/domain/dealFile';
import {INPUT_KEYS} from '../../src/domain/inputFields';
import {buildDeal} from '../support/dealBuilders';
import {
  buildDeals,
  createServicesWithDeals,
  launchStores,
} from './storeHarness';

describe('unreadable records', () => {
  const readableDeal = buildDeal();
  const unreadableRecords = [
    {...buildDeal({schemaVersion: 2}), photos: ['roof.jpg']},
    buildDeal({inputs: {ltvPct: 95}}),
    {...readableDeal, name: 'Repeated id'},
    null,
  ];
  const records = [readableDeal, ...unreadableRecords];

  test('are counted while the other deals open', async () => {
    const {dealStore} = await launchStores(createServicesWithDeals(records));

    expect(dealStore.getSnapshot()).toMatchObject({
      deals: [readableDeal],
      unreadableRecordCount: 4,
    });
  });

  test('stay in storage through later writes', async () => {
    const services = createServicesWithDeals(records);
    const {dealStore} = await launchStores(services);

    const {deal} = await dealStore.actions.saveDeal(buildDeal(), null);
    await dealStore.actions.deleteDeal(readableDeal.id);

    expect(JSON.parse(services.keyValueStore.values.deals)).toEqual([
      deal,
      ...unreadableRecords,
    ]);
  });
});

describe('a value that is not an array', () => {
  test('is reported as backed up', async () => {
    const {dealStore} = await launchStores(createServicesWithDeals({}));

    expect(dealStore.getSnapshot()).toMatchObject({
      status: 'ready',
      wasCorruptValueBackedUp: true,
    });
  });

  test('is backed up once across launches', async () => {
    const services = createServicesWithDeals({});

    await launchStores(services);
    await launchStores(services);

    expect(services.keyValueStore.values['deals.backup.2']).toBeUndefined();
  });
});

describe('after a read error', () => {
  async function launchWithReadError() {
    const services = createServicesWithDeals(buildDeals(2));
    services.keyValueStore.setReadFailure(['deals']);
    const {dealStore} = await launchStores(services);
    services.keyValueStore.setReadFailure(false);
    return dealStore;
  }

  test('writes are blocked', async () => {
    const dealStore = await launchWithReadError();

    const result = await dealStore.actions.saveDeal(buildDeal(), null);

    expect(dealStore.getSnapshot().status).toBe('readError');
    expect(result).toEqual({ok: false, failure: 'notLoaded'});
  });

  test('a retry opens the deals', async () => {
    const dealStore = await launchWithReadError();

    await dealStore.actions.loadDeals();

    expect(dealStore.getSnapshot().status).toBe('ready');
    expect(dealStore.getSnapshot().deals).toHaveLength(2);
  });
});

describe('the size limit', () => {
  /** Launches with one deal, padded by an unreadable record to `byteCount`. */
  async function launchWithStoredBytes(byteCount) {
    const deal = buildDeal({name: 'abc'});
    const paddingLength = byteCount - JSON.stringify([deal, '']).length;
    const services = createServicesWithDeals([deal, 'x'.repeat(paddingLength)]);
    const {dealStore} = await launchStores(services);
    return {deal, ...dealStore.actions};
  }

  test.each([
    [1_799_999, 'abcd', undefined],
    [1_800_000, 'abcd', 'storageFull'],
    [1_800_000, 'ab東', 'storageFull'],
    [1_900_000, 'xyz', undefined],
  ])(
    'at %d bytes, renaming "abc" to "%s" gives the failure %s',
    async (byteCount, name, expected) => {
      const {deal, saveDeal} = await launchWithStoredBytes(byteCount);

      const result = await saveDeal({...deal, name}, deal.id);

      expect(result.failure).toBe(expected);
    },
  );

  test('allows a delete that leaves the value above it', async () => {
    const {deal, deleteDeal} = await launchWithStoredBytes(1_900_000);

    expect(await deleteDeal(deal.id)).toEqual({ok: true});
  });

  test('lets the largest possible number of deals export and import', () => {
    const inputs = Object.fromEntries(INPUT_KEYS.map(key => [key, 1]));
    const timestamp = '2027-01-04T15:00';
    const smallestDeal = buildDeal({
      id: '1',
      name: 'a',
      createdAt: timestamp,
      updatedAt: timestamp,
      inputs,
    });
    const dealCount = Math.ceil(
      1_800_000 / JSON.stringify(smallestDeal).length,
    );

    const text = serializeDealFile(Array(dealCount).fill(smallestDeal), {
      includeNotes: true,
    });

    expect(parseDealFile(text).deals).toHaveLength(dealCount);
  });
});
