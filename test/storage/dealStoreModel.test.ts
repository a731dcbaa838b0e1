import fc from 'fast-check';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {PRO_PRODUCT_IDS} from '../../src/services/BillingService';
import {buildDeal} from '../support/dealBuilders';
import {flushPromises, launchStores} from './storeHarness';

const FREE_LIMIT = 3;

const writeArbitrary = fc.record({
  type: fc.constantFrom('new', 'edit', 'duplicate', 'delete', 'import'),
  /** Selects among all the ids ever confirmed, deleted ones included. */
  idIndex: fc.nat(),
});

/** One event, then a batch of overlapping writes. */
const stepArbitrary = fc.record({
  event: fc.constantFrom(
    'none',
    'purchase',
    'expiry',
    'restart',
    'restartWithReadError',
    'retry',
  ),
  writes: fc.array(writeArbitrary, {maxLength: 6}),
});

/** The latency and the outcome of each successive storage write. */
const faultsArbitrary = fc.infiniteStream(
  fc.record({
    delayTicks: fc.nat(20),
    shouldFail: fc.constantFrom(false, false, false, true),
  }),
);

function createFaultyServices(faults) {
  const services = createFakeServices();
  const {setItem} = services.keyValueStore;
  services.keyValueStore.setItem = async (key, value) => {
    const {delayTicks, shouldFail} = faults.next().value;
    for (let tick = 0; tick < delayTicks; tick++) {
      await Promise.resolve();
    }
    if (shouldFail) {
      throw new Error(`Injected write failure for key "${key}"`);
    }
    return setItem(key, value);
  };
  return services;
}

async function applyEvent(event, model, services, stores) {
  if (event === 'purchase') {
    model.isPro = true;
    await stores.entitlementStore.actions.purchase(PRO_PRODUCT_IDS.year);
  } else if (event === 'expiry') {
    model.isPro = false;
    services.billing.setIsPro(false);
    await stores.entitlementStore.checkEntitlement();
  } else if (event === 'retry') {
    model.isLoaded = true;
    await stores.dealStore.actions.loadDeals();
  } else if (event !== 'none') {
    model.isLoaded = event === 'restart';
    services.keyValueStore.setReadFailure(!model.isLoaded);
    const restartedStores = await launchStores(services);
    services.keyValueStore.setReadFailure(false);
    return restartedStores;
  }
  return stores;
}

function startWrite({type, id, name}, actions) {
  switch (type) {
    case 'new':
      return actions.saveDeal(buildDeal({name}), null);
    case 'edit':
      return actions.saveDeal(buildDeal({name}), id);
    case 'duplicate':
      return actions.duplicateDeal(id);
    case 'delete':
      return actions.deleteDeal(id);
    case 'import':
      return actions.importDeals([
        buildDeal({name, id}),
        buildDeal({name, id}),
      ]);
  }
}

function countModelSlots({isPro, namesById}) {
  return isPro ? Infinity : FREE_LIMIT - namesById.size;
}

/** Returns the failure that the rules require, or undefined. */
function predictFailure({type, id}, model) {
  const exists = model.namesById.has(id);
  if (!model.isLoaded) {
    return 'notLoaded';
  }
  if (!exists && (type === 'duplicate' || type === 'delete')) {
    return 'notFound';
  }
  const requiredSlotCount = type === 'edit' && exists ? 0 : 1;
  return type !== 'delete' && countModelSlots(model) < requiredSlotCount
    ? 'limitReached'
    : undefined;
}

function applyConfirmedWrite({type, id, name}, result, model) {
  const {namesById, confirmedIds} = model;
  if (type === 'delete') {
    namesById.delete(id);
  } else if (type === 'edit' && namesById.has(id)) {
    namesById.set(id, name);
  } else if (type === 'import') {
    expect(result.importedDeals).toHaveLength(
      Math.min(2, countModelSlots(model)),
    );
    for (const deal of result.importedDeals) {
      expect(namesById.has(deal.id)).toBe(false);
      namesById.set(deal.id, name);
      confirmedIds.push(deal.id);
    }
  } else {
    expect(confirmedIds).not.toContain(result.deal.id);
    namesById.set(result.deal.id, result.deal.name);
    confirmedIds.push(result.deal.id);
  }
}

function expectDealsToMatch(deals, {namesById}) {
  expect(deals.map(({id, name}) => [id, name]).sort()).toEqual(
    [...namesById].sort(),
  );
}

async function runSteps(steps, faults) {
  const services = createFaultyServices(faults);
  const model = {
    namesById: new Map(),
    confirmedIds: [],
    isPro: false,
    isLoaded: true,
  };
  let stores = await launchStores(services);

  for (const [stepIndex, step] of steps.entries()) {
    stores = await applyEvent(step.event, model, services, stores);
    const {actions, getSnapshot} = stores.dealStore;
    const writes = step.writes.map(({type, idIndex}, writeIndex) => ({
      type,
      id: model.confirmedIds[idIndex % model.confirmedIds.length] ?? 'unknown',
      name: `Deal ${stepIndex}.${writeIndex}`,
    }));

    const results = await Promise.all(
      writes.map(write => startWrite(write, actions)),
    );
    await flushPromises();

    results.forEach((result, index) => {
      const failure = predictFailure(writes[index], model);
      expect(failure ? [failure] : [undefined, 'writeFailed']).toContain(
        result.failure,
      );
      if (result.ok) {
        applyConfirmedWrite(writes[index], result, model);
      }
    });
    const rawDeals = services.keyValueStore.values.deals ?? '[]';
    expectDealsToMatch(JSON.parse(rawDeals), model);
    if (model.isLoaded) {
      expectDealsToMatch(getSnapshot().deals, model);
    }
  }
}

test('loses no confirmed save, restores no deleted deal and holds the free limit', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {minLength: 8, maxLength: 20});

  await fc.assert(fc.asyncProperty(stepsArbitrary, faultsArbitrary, runSteps), {
    seed: 7,
    numRuns: 150,
  });
});
