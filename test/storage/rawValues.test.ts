import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createDealForm} from '../../src/domain/dealForm/dealForm';
import {PRO_PRODUCT_IDS} from '../../src/services/BillingService';
import {buildDeal} from '../support/dealBuilders';
import {flushPromises, launchStores} from './storeHarness';

const DRAFT = {id: 'draft', form: createDealForm({})};

describe.each([
  {
    key: 'deals',
    newerJson: {schemaVersion: 2, deals: [buildDeal()]},
    save: stores => stores.dealStore.actions.saveDeal(buildDeal(), null),
  },
  {
    key: 'settings',
    newerJson: {currencySymbol: '£', schemaVersion: 2, theme: 'dark'},
    save: stores =>
      stores.settingsStore.actions.updateSettings({currencySymbol: '€'}),
  },
  {
    key: 'entitlement',
    newerJson: {
      isPro: true,
      productId: null,
      expiresAt: null,
      checkedAt: '2027-01-15T12:00:00.000Z',
      seatCount: 5,
    },
    save: stores =>
      stores.entitlementStore.actions.purchase(PRO_PRODUCT_IDS.year),
  },
  {
    key: 'drafts',
    newerJson: [{...DRAFT, form: {...DRAFT.form, incomeBasis: 'rentRoll'}}],
    save: stores => stores.draftStore.actions.storeDraft(DRAFT),
  },
])('the $key key', ({key, newerJson, save}) => {
  const backupKey = `${key}.backup.1`;

  async function launchAndSave(services) {
    await save(await launchStores(services));
    await flushPromises();
    return services.keyValueStore.values;
  }

  function createServicesWithValue(rawValue) {
    const services = createFakeServices();
    services.keyValueStore.values[key] = rawValue;
    return services;
  }

  test.each([
    ['corrupt', '\u0000\ufffd not JSON'],
    ['truncated', JSON.stringify(newerJson).slice(0, -9)],
    ['newer-version', JSON.stringify(newerJson)],
  ])('keeps a %s value through a save', async (_description, rawValue) => {
    const values = await launchAndSave(createServicesWithValue(rawValue));

    expect(values[key]).not.toBe(rawValue);
    expect(values[backupKey]).toBe(rawValue);
  });

  test('keeps an earlier, different backup', async () => {
    const services = createServicesWithValue('first');
    await launchAndSave(services);
    services.keyValueStore.values[key] = 'second';

    expect(await launchAndSave(services)).toMatchObject({
      [backupKey]: 'first',
      [`${key}.backup.2`]: 'second',
    });
  });

  test('makes no backup of a value that the app wrote', async () => {
    const services = createFakeServices();
    await launchAndSave(services);

    expect((await launchAndSave(services))[backupKey]).toBeUndefined();
  });

  test.each([
    ['setReadFailure', key],
    ['setReadFailure', backupKey],
    ['setWriteFailure', backupKey],
  ])('is not overwritten under %s of %s', async (injectFailure, failingKey) => {
    const services = createServicesWithValue('corrupt');
    services.keyValueStore[injectFailure]([failingKey]);

    expect((await launchAndSave(services))[key]).toBe('corrupt');
  });
});
