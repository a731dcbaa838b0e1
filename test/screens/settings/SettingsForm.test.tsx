import {screen} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {
  openFile,
  openTab,
  queryButton,
  queryHeading,
} from '../../support/proScreens';
import {
  advanceTimers,
  fillFields,
  openDeal,
  pressButton,
  renderApp,
  replaceFieldText,
} from '../../support/renderApp';

async function renderForm(rowName, options = {}) {
  const services = await renderApp({deals: [buildDeal()], ...options});
  await openTab('Settings');
  await pressButton(new RegExp(rowName));
  return services;
}

async function saveAndOpenDeals() {
  await pressButton('Save');
  await openTab('Deals');
}

test('a new deal starts from the default assumptions', async () => {
  await renderForm('Default assumptions');

  await fillFields({Vacancy: '0', 'Exit cap rate': '6,25'});
  await saveAndOpenDeals();
  await pressButton('New deal');

  expect(screen.getByLabelText('Vacancy')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Exit cap rate')).toHaveDisplayValue('6.25');
});

test('a saved deal ignores the default assumptions', async () => {
  await renderForm('Default assumptions');

  await replaceFieldText('Vacancy', '20');
  await saveAndOpenDeals();
  await openDeal('Alder Flats');
  expect(queryButton('Levered IRR, 12.9%')).toBeOnTheScreen();
  await pressButton('Edit');

  expect(screen.getByLabelText('Vacancy')).toHaveDisplayValue('5');
});

test('Reset restores the standard assumptions', async () => {
  const services = await renderForm('Default assumptions', {
    settings: {defaults: {vacancyPct: 9, exitCapPct: 7}},
  });

  await pressButton('Reset to standard');
  expect(screen.getByLabelText('Vacancy')).toHaveDisplayValue('5');
  await pressButton('Save');

  const {defaults} = JSON.parse(services.keyValueStore.values.settings);
  expect(defaults).toEqual({});
});

test.each([
  ['Default assumptions', 'LTV', '95', 'Enter 90% or less'],
  ['Default assumptions', 'Hold period', '0', 'Enter 1 or more'],
  ['Targets', 'Target levered IRR', '51', 'Enter 50% or less'],
  ['Targets', 'Minimum DSCR', '0.9', 'Enter 1.00x or more'],
])('%s refuses %s %s', async (rowName, label, text, expectedError) => {
  await renderForm(rowName);

  await replaceFieldText(label, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(queryButton('Save')).toBeDisabled();
});

test('Results follows the targets', async () => {
  await renderForm('Targets');

  await fillFields({'Target levered IRR': '15', 'Minimum DSCR': '1.6'});
  await saveAndOpenDeals();
  await openDeal('Alder Flats');

  expect(screen.getByText('Below 15% target')).toBeOnTheScreen();
  expect(
    screen.getByText('Lender DSCR is 1.53x, under your 1.60x minimum.'),
  ).toBeOnTheScreen();
});

describe('with a changed target', () => {
  let services;

  beforeEach(async () => {
    services = await renderForm('Targets');
    await replaceFieldText('Target levered IRR', '15');
  });

  test('Cancel discards it after a confirmation', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('12% · 1.25x')).toBeOnTheScreen();
  });

  test('a failed write keeps the form and its text', async () => {
    services.keyValueStore.setWriteFailure(true);

    await pressButton('Save');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Target levered IRR')).toHaveDisplayValue(
      '15',
    );
  });

  test('a slow write closes the form, not a screen above it', async () => {
    const releaseWrites = services.keyValueStore.holdWrites();
    await pressButton('Save');
    await openFile(services, [buildDeal()]);

    releaseWrites();
    await advanceTimers();
    expect(queryHeading('Import')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.getByText('15% · 1.25x')).toBeOnTheScreen();
  });
});
