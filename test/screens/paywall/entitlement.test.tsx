import {screen} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {
  openTab,
  queryButton,
  queryHeading,
  renderResults,
} from '../../support/proScreens';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '../../support/renderApp';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Opens Settings, `elapsedMs` after the store last confirmed Pro. */
async function renderUnconfirmedPro(elapsedMs) {
  const services = await renderApp({isPro: true});
  services.billing.setMode('offline');
  services.clock.advanceTime(elapsedMs);
  await restartApp(services);
  await openTab('Settings');
  return services;
}

test('locks Results, back at Year 1, when the subscription has ended at foreground', async () => {
  const services = await renderResults(buildDeal(), {isPro: true});
  await pressControl('radio', 'Year 3');

  services.billing.setIsPro(false);
  await setAppState('active');

  expect(queryHeading('Year 1 operating summary')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: 'Unlock Pro'})).toHaveLength(2);
});

test('unlocks Results when a subscription has started at foreground', async () => {
  const services = await renderResults(buildDeal());

  services.billing.setIsPro(true);
  await setAppState('active');

  expect(queryButton('Unlock Pro')).toBeNull();
});

test('keeps Pro without the store for just under 7 days', async () => {
  await renderUnconfirmedPro(WEEK_MS - 1);

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('pauses Pro at the first foreground after 7 days without the store', async () => {
  const services = await renderUnconfirmedPro(WEEK_MS - 1);

  services.clock.advanceTime(1);
  await setAppState('active');

  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  expect(screen.getByText('Pro is paused')).toBeOnTheScreen();
});

test('resumes a paused Pro on Restore', async () => {
  const services = await renderUnconfirmedPro(WEEK_MS);
  services.billing.setMode('normal');

  await pressButton('Restore purchases');

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.queryByText('Pro is paused')).toBeNull();
});
