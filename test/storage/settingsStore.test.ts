import {createFakeServices} from '../../dev/fakes/fakeServices';
import {launchStores} from './storeHarness';

const TARGETS = {targetIrrPct: 15, targetDscr: 1.3};

async function launchSettingsStore(services) {
  return (await launchStores(services)).settingsStore;
}

test('keeps both of two overlapping updates through a restart', async () => {
  const services = createFakeServices();
  const {actions} = await launchSettingsStore(services);

  await Promise.all([
    actions.updateSettings({currencySymbol: '€'}),
    actions.updateSettings({targets: TARGETS}),
  ]);

  expect((await launchSettingsStore(services)).getSnapshot()).toEqual({
    currencySymbol: '€',
    defaults: {},
    targets: TARGETS,
  });
});

test('reports a failed write and keeps the previous settings', async () => {
  const services = createFakeServices();
  const store = await launchSettingsStore(services);
  services.keyValueStore.setWriteFailure(true);

  expect(await store.actions.updateSettings({currencySymbol: '€'})).toBe(false);
  expect(store.getSnapshot().currencySymbol).toBe('$');
});

test('merges an update into settings that could not be read at launch', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.settings = JSON.stringify({targets: TARGETS});
  services.keyValueStore.setReadFailure(true);
  const store = await launchSettingsStore(services);
  services.keyValueStore.setReadFailure(false);

  await store.actions.updateSettings({currencySymbol: '€'});

  expect(store.getSnapshot()).toMatchObject({
    currencySymbol: '€',
    targets: TARGETS,
  });
});
