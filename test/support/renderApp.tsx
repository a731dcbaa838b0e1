import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../../App';
import {createFakeServices} from '../../dev/fakes/fakeServices';

/** Longer than the editor's debounce and a screen transition. */
const SETTLE_TIME_MS = 600;

const appStateListeners = new Set<(appState: string) => void>();

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
});

export async function advanceTimers(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns fakes whose storage holds `deals`, `settings` and raw `storedValues`. */
export function buildServices({
  deals = undefined,
  settings = undefined,
  storedValues = {},
  isPro = false,
} = {}) {
  const services = createFakeServices();
  services.billing.setIsPro(isPro);
  Object.assign(
    services.keyValueStore.values,
    deals && {deals: JSON.stringify(deals)},
    settings && {settings: JSON.stringify(settings)},
    storedValues,
  );
  return services;
}

/** Starts the real app, on `options.services` or on `buildServices(options)`. */
export async function renderApp(options = {}) {
  const services = options.services ?? buildServices(options);
  await renderAsync(<App services={services} />);
  await advanceTimers();
  return services;
}

/**
 * Ends the process and starts the app again. Storage keeps what had been
 * written by then: an ended process runs no clean-up.
 */
export async function restartApp(services) {
  services.keyValueStore.setWriteFailure(true);
  await screen.unmountAsync();
  await advanceTimers();
  services.keyValueStore.setWriteFailure(false);
  await renderApp({services});
}

export async function setAppState(appState) {
  await act(async () => appStateListeners.forEach(notify => notify(appState)));
  await advanceTimers();
}

export function readStoredDeals(services) {
  return JSON.parse(services.keyValueStore.values.deals ?? '[]');
}

export function createUser() {
  return userEvent.setup({advanceTimers: jest.advanceTimersByTime});
}

export async function pressControl(role, name) {
  await createUser().press(screen.getByRole(role, {name}));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Focuses the field, replaces its text in one change, and leaves it. */
export async function replaceFieldText(label, text) {
  await createUser().paste(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** `textsByLabel` maps each field's label to its new text. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await replaceFieldText(label, text);
  }
}

/** Opens the Results of a deal on the Deals list. */
export function openDeal(name) {
  return pressButton(new RegExp(`^${name}, levered IRR`));
}
