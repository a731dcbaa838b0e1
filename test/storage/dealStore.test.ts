import {createFakeServices} from '../../dev/fakes/fakeServices';
import {buildDeal, buildInputs} from '../support/dealBuilders';
import {
  createServicesWithDeals,
  DAY_MS,
  flushPromises,
  launchStores,
} from './storeHarness';

const CONTENT = {name: 'Cedar Lofts', inputs: buildInputs({units: 40})};

async function launchWithDeals(records) {
  const services = createServicesWithDeals(records, {isPro: true});
  const {dealStore} = await launchStores(services);
  const getDeals = () => dealStore.getSnapshot().deals;
  return {services, getDeals, ...dealStore.actions};
}

test('starts with no deals on a fresh install', async () => {
  const {dealStore} = await launchStores(createFakeServices());

  expect(dealStore.getSnapshot()).toEqual({
    status: 'ready',
    deals: [],
    unreadableRecordCount: 0,
    wasCorruptValueBackedUp: false,
  });
});

test('finds a saved deal after a restart', async () => {
  const {services, saveDeal} = await launchWithDeals([]);
  services.clock.setTime('2027-03-01T08:00:00Z');

  const {deal} = await saveDeal(CONTENT, null);

  const {dealStore} = await launchStores(services);
  expect(dealStore.getSnapshot().deals).toEqual([
    {
      ...CONTENT,
      id: deal.id,
      createdAt: '2027-03-01T08:00:00.000Z',
      updatedAt: '2027-03-01T08:00:00.000Z',
      schemaVersion: 1,
    },
  ]);
});

test('sorts by the instant of the last update, not by its text', async () => {
  const {getDeals} = await launchWithDeals([
    buildDeal({name: 'Earlier', updatedAt: '2027-01-05T01:00:00+09:00'}),
    buildDeal({name: 'Later', updatedAt: '2027-01-04T15:00:00-05:00'}),
  ]);

  expect(getDeals().map(deal => deal.name)).toEqual(['Later', 'Earlier']);
});

test('replaces the content of an edited deal and keeps its id and creation time', async () => {
  const original = buildDeal({notes: 'Old', estimatedInputs: ['exitCapPct']});
  const {services, getDeals, saveDeal} = await launchWithDeals([original]);
  services.clock.setTime('2027-03-01T08:00:00Z');

  await saveDeal(CONTENT, original.id);

  expect(getDeals()).toEqual([
    {
      ...CONTENT,
      id: original.id,
      createdAt: original.createdAt,
      updatedAt: '2027-03-01T08:00:00.000Z',
      schemaVersion: 1,
    },
  ]);
});

test('keeps the identity of the deals that a save does not change', async () => {
  const {getDeals, saveDeal} = await launchWithDeals([buildDeal()]);
  const [existingDeal] = getDeals();

  await saveDeal(CONTENT, null);

  expect(getDeals()[1]).toBe(existingDeal);
});

test('saves the edit of a deleted deal under a new id', async () => {
  const original = buildDeal();
  const {getDeals, saveDeal, deleteDeal} = await launchWithDeals([original]);

  await Promise.all([deleteDeal(original.id), saveDeal(CONTENT, original.id)]);

  expect(getDeals()).toMatchObject([CONTENT]);
  expect(getDeals()[0].id).not.toBe(original.id);
});

test('refuses content that the next launch could not read', async () => {
  const {saveDeal} = await launchWithDeals([]);
  const content = {...CONTENT, inputs: buildInputs({price: NaN})};

  expect(await saveDeal(content, null)).toEqual({
    ok: false,
    failure: 'writeFailed',
  });
});

test('lists a duplicate first, with the same inputs and notes', async () => {
  const original = buildDeal({notes: 'Roof is new'});
  const {getDeals, duplicateDeal} = await launchWithDeals([original]);

  await duplicateDeal(original.id);

  expect(getDeals()).toMatchObject([
    {name: 'Alder Flats copy', inputs: original.inputs, notes: 'Roof is new'},
    original,
  ]);
});

test.each(['duplicateDeal', 'deleteDeal'])(
  '%s reports an unknown id',
  async actionName => {
    const actions = await launchWithDeals([]);

    expect(await actions[actionName]('unknown')).toEqual({
      ok: false,
      failure: 'notFound',
    });
  },
);

test('publishes a deal only after its write completes', async () => {
  const {services, getDeals, saveDeal} = await launchWithDeals([]);
  const releaseWrites = services.keyValueStore.holdWrites();

  const saving = saveDeal(CONTENT, null);
  await flushPromises();
  expect(getDeals()).toEqual([]);

  releaseWrites();
  await saving;
  expect(getDeals()).toHaveLength(1);
});

test('changes nothing when the write fails', async () => {
  const original = buildDeal();
  const {services, getDeals, saveDeal} = await launchWithDeals([original]);
  services.keyValueStore.setWriteFailure(true);

  const result = await saveDeal(CONTENT, original.id);

  expect(result).toEqual({ok: false, failure: 'writeFailed'});
  expect(getDeals()).toEqual([original]);
});

test('keeps the id and timestamps of an imported deal', async () => {
  const {services, getDeals, importDeals} = await launchWithDeals([]);
  const deal = buildDeal();
  services.clock.advanceTime(DAY_MS);

  await importDeals([deal]);

  expect(getDeals()).toEqual([deal]);
});

test.each([
  ['a saved deal', [buildDeal({id: 'used'})], 1],
  ['an unreadable record', [{id: 'used', schemaVersion: 2}], 1],
  ['an earlier deal of the file', [], 2],
])(
  'replaces an imported id that collides with %s',
  async (_description, records, importCount) => {
    const {importDeals} = await launchWithDeals(records);

    const {importedDeals} = await importDeals(
      Array(importCount).fill(buildDeal({id: 'used'})),
    );

    expect(importedDeals.at(-1).id).toMatch(/^fake-id-/);
  },
);
