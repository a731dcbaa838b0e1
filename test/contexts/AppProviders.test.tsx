import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {AppProviders} from '../../src/contexts/AppProviders';
import {useDealActions, useDeals} from '../../src/contexts/DealsContext';
import {useDraftActions, useDrafts} from '../../src/contexts/DraftsContext';
import {
  useEntitlement,
  useEntitlementActions,
} from '../../src/contexts/EntitlementContext';
import {useServices} from '../../src/contexts/ServicesContext';
import {
  useSettings,
  useSettingsActions,
} from '../../src/contexts/SettingsContext';
import {useIsAppReady} from '../../src/contexts/useIsAppReady';
import {flushPromises} from '../storage/storeHarness';
import {buildDeal} from '../support/dealBuilders';

async function renderInProviders(useHook, services = createFakeServices()) {
  const {result} = renderHook(useHook, {
    wrapper: ({children}) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await act(flushPromises);
  return result;
}

test.each(
  Object.entries({
    useDealActions,
    useDeals,
    useDraftActions,
    useDrafts,
    useEntitlement,
    useEntitlementActions,
    useIsAppReady,
    useServices,
    useSettings,
    useSettingsActions,
  }),
)('%s throws outside AppProviders', (_name, useHook) => {
  expect(() => renderHook(useHook)).toThrow('outside AppProviders');
});

test('renders a saved deal and keeps the identity of the actions', async () => {
  const result = await renderInProviders(() => ({
    deals: useDeals().deals,
    actions: useDealActions(),
  }));
  const {actions} = result.current;

  await act(() => actions.saveDeal(buildDeal(), null));

  expect(result.current.deals).toHaveLength(1);
  expect(result.current.actions).toBe(actions);
});

test('is not ready while the first reads are pending', async () => {
  const services = createFakeServices();
  services.keyValueStore.holdReads();

  expect((await renderInProviders(useIsAppReady, services)).current).toBe(
    false,
  );
});

test('is ready when every read fails', async () => {
  const services = createFakeServices();
  services.keyValueStore.setReadFailure(true);

  expect((await renderInProviders(useIsAppReady, services)).current).toBe(true);
});

test('is ready while the entitlement check is pending', async () => {
  const services = createFakeServices();
  services.billing.holdEntitlementChecks();

  expect((await renderInProviders(useIsAppReady, services)).current).toBe(true);
});

test('checks the entitlement at launch', async () => {
  const services = createFakeServices();
  services.billing.setIsPro(true);

  const result = await renderInProviders(useEntitlement, services);

  expect(result.current.isPro).toBe(true);
});

test.each([
  ['active', true],
  ['background', false],
])(
  'reports a new subscription after the app becomes %s: %s',
  async (appState, expected) => {
    const services = createFakeServices();
    const result = await renderInProviders(useEntitlement, services);
    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
    services.billing.setIsPro(true);

    notifyAppState(appState);
    await act(flushPromises);

    expect(result.current.isPro).toBe(expected);
  },
);
