import {screen} from '@testing-library/react-native';
import {SLOW_CALL_MS} from '../../../dev/fakes/fakeBillingService';
import {buildDeal} from '../../support/dealBuilders';
import {
  buildNumberedDeals,
  openTab,
  queryButton,
  queryHeading,
} from '../../support/proScreens';
import {
  advanceTimers,
  openDeal,
  pressButton,
  pressControl,
  renderApp,
  replaceFieldText,
  restartApp,
} from '../../support/renderApp';

async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

describe('Pro', () => {
  test.each([
    [false, 'Free plan'],
    [true, 'Active'],
  ])('with isPro %s the status is "%s"', async (isPro, expectedStatus) => {
    await renderSettings({isPro});

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('Restore shows a spinner until the store answers', async () => {
    const services = await renderSettings();
    services.billing.addRestorablePurchase();
    services.billing.setMode('slow');

    await pressButton('Restore purchases');
    expect(screen.getByLabelText('Restoring')).toBeOnTheScreen();
    await advanceTimers(SLOW_CALL_MS);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test.each([
    ['normal', 'Nothing to restore'],
    ['offline', "You're offline"],
  ])('Restore with the store %s says "%s"', async (mode, expectedTitle) => {
    const services = await renderSettings();
    services.billing.setMode(mode);

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a purchase removes "Nothing to restore"', async () => {
    await renderSettings();
    await pressButton('Restore purchases');

    await pressButton(/Perdoor Pro/);
    await pressButton('Purchase');

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});

describe('the currency symbol', () => {
  test('changes the display of amounts, also after a restart', async () => {
    const services = await renderSettings({deals: [buildDeal()]});

    await pressControl('radio', '€');
    await restartApp(services);
    await openDeal('Alder Flats');

    expect(queryButton('Total profit, €4.66M')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('can be typed', async () => {
    await renderSettings();

    await pressControl('radio', 'Other');
    await replaceFieldText('Symbol', ' CHF ');
    await pressButton('Save');

    expect(screen.getByRole('radio', {name: 'CHF'})).toBeChecked();
  });

  test.each(['', 'R1', 'Francs'])('refuses "%s"', async text => {
    await renderSettings();

    await pressControl('radio', 'Other');
    await replaceFieldText('Symbol', text);

    expect(screen.getByText(/^Enter 1 to 4 characters/)).toBeOnTheScreen();
    expect(queryButton('Save')).toBeDisabled();
  });

  test('stays as it was after a failed write', async () => {
    const services = await renderSettings();
    services.keyValueStore.setWriteFailure(true);

    await pressControl('radio', '€');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: '$'})).toBeChecked();
  });
});

describe('Export all deals', () => {
  test('is disabled without deals', async () => {
    await renderSettings();

    expect(queryButton(/Export all deals/)).toBeDisabled();
  });

  test('asks about notes, and shares every deal in one file', async () => {
    const deals = [...buildNumberedDeals(3), buildDeal({notes: 'New roof'})];
    const services = await renderSettings({deals});

    await pressButton(/Export all deals/);
    await pressButton('Include notes');

    const [{baseName, text}] = services.files.sharedDealFiles;
    expect(baseName).toBe('Perdoor deals');
    expect(JSON.parse(text).deals).toEqual(deals);
  });
});

test('explains how returns are calculated', async () => {
  await renderSettings();

  await pressButton(/How returns are calculated/);

  expect(queryHeading('Offer guide')).toBeOnTheScreen();
});

test('shows the privacy policy and the terms', async () => {
  await renderSettings();

  await pressButton(/Privacy and terms/);
  expect(queryHeading('Perdoor collects no data')).toBeOnTheScreen();
  await pressControl('radio', 'Terms of use');

  expect(queryHeading('When Pro ends')).toBeOnTheScreen();
});

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Perdoor 1.0.0')).toBeOnTheScreen();
});
