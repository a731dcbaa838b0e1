import {screen} from '@testing-library/react-native';
import {
  buildCaseDeal,
  buildNumberedDeals,
  getGroupText,
  queryButton,
  queryHeading,
  selectDeals,
} from '../../support/proScreens';
import {
  buildServices,
  fillFields,
  openDeal,
  pressButton,
  readStoredDeals,
  renderApp,
  replaceFieldText,
} from '../../support/renderApp';

const COMPS = [
  buildCaseDeal('Harbor Row'),
  buildCaseDeal('Vine Street Twelve'),
];

async function renderEditor(deals = COMPS) {
  await renderApp({isPro: true, deals});
  await pressButton('New deal');
}

async function selectComps() {
  await pressButton('Use comps');
  await selectDeals('Harbor Row', 'Vine Street Twelve');
}

test('returns to the editor when fewer than two deals are saved', async () => {
  await renderEditor(buildNumberedDeals(1));
  await pressButton('Use comps');
  expect(queryHeading('Save two deals first')).toBeOnTheScreen();

  await pressButton('Back to the deal');

  expect(queryHeading('New deal')).toBeOnTheScreen();
});

test('says so when the deals could not be read', async () => {
  const services = buildServices({isPro: true, deals: COMPS});
  services.keyValueStore.setReadFailure(['deals']);
  await renderApp({services});

  await pressButton('Calculate without saving');
  await pressButton('Use comps');

  expect(queryHeading("Couldn't read your deals")).toBeOnTheScreen();
});

test('has no preview and no Apply with one deal chosen', async () => {
  await renderEditor();
  await pressButton('Use comps');

  await selectDeals('Harbor Row');

  expect(queryHeading(/^Average of/)).toBeNull();
  expect(queryButton('Apply')).toBeDisabled();
});

test('previews the averages, and names the comps that one leaves out', async () => {
  await renderEditor();

  await selectComps();

  expect(getGroupText('Average rent')).toBe('Average rent $1,475');
  expect(getGroupText('LTV')).toBe('LTV 37.5%');
  expect(getGroupText('Interest rate')).toBe('Interest rate 5.75%');
  expect(screen.getByText(/leave out 1 deal with no loan/)).toBeOnTheScreen();
});

test('previews in a sheet when the list is long', async () => {
  await renderEditor(buildNumberedDeals(9));
  await pressButton('Use comps');
  await pressButton('Select all');

  await pressButton('Preview');

  expect(queryHeading('Average of 9 deals')).toBeOnTheScreen();
});

describe('with typed input in the editor', () => {
  beforeEach(async () => {
    await renderEditor();
    await replaceFieldText('Units', '40');
    await selectComps();
    await pressButton('Apply');
  });

  test('replaces the input after a confirmation', async () => {
    await pressButton('Discard');

    expect(screen.getByLabelText('Units')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Average rent')).toHaveDisplayValue('1,475');
  });

  test('keeps the input without one', async () => {
    await pressButton('Dismiss');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Units')).toHaveDisplayValue('40');
  });
});

test('starts a new deal from the editor of a saved one, which stays unchanged', async () => {
  const services = await renderApp({isPro: true, deals: COMPS});
  await openDeal('Harbor Row');
  await pressButton('Edit');

  await selectComps();
  await pressButton('Apply');
  expect(queryHeading('New deal')).toBeOnTheScreen();
  await fillFields({'Purchase price': '5M', Units: '40'});
  await pressButton('Save');

  expect(readStoredDeals(services)).toEqual([
    expect.objectContaining({name: '40-unit deal'}),
    ...COMPS,
  ]);
  expect(queryHeading('40-unit deal')).toBeOnTheScreen();
});

test('an average that includes an estimate stays marked as one', async () => {
  await renderEditor([
    buildCaseDeal('Harbor Row', {estimatedInputs: ['exitCapPct']}),
    COMPS[1],
  ]);
  await selectComps();
  await pressButton('Apply');
  await fillFields({'Purchase price': '5M', Units: '30'});

  await pressButton('Save');

  expect(screen.getByText('Based on 1 estimate')).toBeOnTheScreen();
});
