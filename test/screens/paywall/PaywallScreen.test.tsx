import {screen} from '@testing-library/react-native';
import {SLOW_CALL_MS} from '../../../dev/fakes/fakeBillingService';
import {
  buildNumberedDeals,
  openTab,
  queryButton,
  queryHeading,
  queryPaywall,
} from '../../support/proScreens';
import {
  advanceTimers,
  buildServices,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../support/renderApp';

/** Opens the Paywall through "New deal" at the free limit. */
async function renderPaywall({billingMode = 'normal', ...options} = {}) {
  const services = await renderApp({deals: buildNumberedDeals(3), ...options});
  services.billing.setMode(billingMode);
  await pressButton('New deal');
  return services;
}

async function renderFromSettings(services) {
  await renderApp({services});
  await openTab('Settings');
  await pressButton(/Perdoor Pro/);
}

describe('plans', () => {
  test('shows a spinner until the plans arrive', async () => {
    await renderPaywall({billingMode: 'slow'});
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(queryButton('Purchase')).toBeNull();

    await advanceTimers(SLOW_CALL_MS);

    expect(queryButton('Purchase')).toBeOnTheScreen();
  });

  test("shows the store's prices, whatever the currency symbol", async () => {
    await renderPaywall({settings: {currencySymbol: '€'}});

    expect(
      screen.getByRole('radio', {name: 'Yearly, $79.99 a year'}),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', {name: 'Monthly, $9.99 a month'}),
    ).not.toBeChecked();
    expect(screen.queryByText(/€/)).toBeNull();
  });

  test.each([
    ['offline', "You're offline"],
    ['refusing', 'The store declined the request.'],
  ])(
    'names the cause when the store is %s, and loads on Retry',
    async (billingMode, expectedCause) => {
      const services = await renderPaywall({billingMode});
      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
      expect(queryButton('Calculate without saving')).toBeOnTheScreen();

      services.billing.setMode('normal');
      await pressButton('Retry');

      expect(queryButton('Purchase')).toBeOnTheScreen();
    },
  );

  test('says so when the store offers no plan', async () => {
    const services = buildServices();
    services.billing.getPlans = async () => [];

    await renderFromSettings(services);

    expect(screen.getByText('No plans are available')).toBeOnTheScreen();
  });

  test("clears a failed restore's notice on Retry", async () => {
    const services = await renderPaywall({billingMode: 'offline'});
    await pressButton('Restore');

    services.billing.setMode('normal');
    await pressButton('Retry');

    expect(screen.queryByText("You're offline")).toBeNull();
  });
});

describe('purchase', () => {
  test('buys the selected plan', async () => {
    const services = await renderPaywall();

    await pressControl('radio', /^Monthly/);
    expect(screen.getByText(/Renews at \$9.99 a month/)).toBeOnTheScreen();
    await pressButton('Purchase');

    expect(JSON.parse(services.keyValueStore.values.entitlement)).toMatchObject(
      {isPro: true, productId: 'perdoor.pro.monthly'},
    );
    expect(services.haptics.playedEvents).toEqual(['purchase']);
  });

  test('is busy, and starts no second call, while the store answers', async () => {
    const services = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    services.billing.setMode('slow');

    await pressButton('Purchase');
    await pressButton('Purchase');

    expect(queryButton('Purchase')).toBeBusy();
    expect(queryButton('Restore')).toBeDisabled();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each(['Purchase', 'Restore'])(
    '%s says that the phone is offline',
    async buttonName => {
      const services = await renderPaywall();
      services.connectivity.setIsOffline(true);

      await pressButton(buttonName);

      expect(screen.getByText("You're offline")).toBeOnTheScreen();
    },
  );

  test.each([
    ['offline', "You're offline"],
    ['refusing', 'The store declined the request.'],
    ['pending', 'Waiting for approval'],
  ])('stays open when the store is %s', async (billingMode, expectedText) => {
    const services = await renderPaywall();
    services.billing.setMode(billingMode);

    await pressButton('Purchase');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('changes nothing on screen when the user cancels', async () => {
    await renderPaywall({billingMode: 'cancelled'});
    const expectedTextCount = screen.getAllByText(/./).length;

    await pressButton('Purchase');

    expect(screen.getAllByText(/./)).toHaveLength(expectedTextCount);
    expect(queryButton('Purchase')).not.toBeBusy();
  });

  test('continues when a pending purchase is approved', async () => {
    const services = await renderPaywall({billingMode: 'pending'});
    await pressButton('Purchase');

    services.billing.approvePendingPurchase();
    await setAppState('active');

    expect(queryHeading('New deal')).toBeOnTheScreen();
  });

  test('leaves the terms open when Pro starts, and continues after them', async () => {
    const services = await renderPaywall();
    await pressButton('Terms');

    services.billing.setIsPro(true);
    await setAppState('active');
    await pressButton('Back');

    expect(queryHeading('New deal')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('says so when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('continues when it finds a subscription', async () => {
    const services = await renderPaywall();
    services.billing.addRestorablePurchase();

    await pressButton('Restore');

    expect(queryHeading('New deal')).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  test('sees the plan and Restore, and no Purchase button', async () => {
    await renderFromSettings(buildServices({isPro: true}));

    expect(queryHeading('Yearly plan')).toBeOnTheScreen();
    expect(queryButton('Restore')).toBeOnTheScreen();
    expect(queryButton('Purchase')).toBeNull();
  });

  test("opens the store's page for the plan", async () => {
    const services = buildServices({isPro: true});
    await renderFromSettings(services);

    await pressButton('Manage subscription');

    expect(services.managedProductIds).toEqual(['perdoor.pro.yearly']);
  });

  test("is told when the store's page does not open", async () => {
    const services = buildServices({isPro: true});
    services.openSubscriptionManagement = () => Promise.reject(new Error());
    await renderFromSettings(services);

    await pressButton('Manage subscription');

    expect(screen.getByText("Couldn't open the store")).toBeOnTheScreen();
  });

  test('is offered the plans when the subscription ends', async () => {
    const services = buildServices({isPro: true});
    await renderFromSettings(services);

    services.billing.setIsPro(false);
    await setAppState('active');

    expect(queryButton('Purchase')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', 'When Pro ends'],
  ['Privacy', 'Perdoor collects no data'],
])('%s opens inside the app', async (buttonName, expectedHeading) => {
  await renderPaywall();

  await pressButton(buttonName);

  expect(queryHeading(expectedHeading)).toBeOnTheScreen();
});
