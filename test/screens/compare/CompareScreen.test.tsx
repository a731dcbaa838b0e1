import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildCaseDeal,
  buildNumberedDeals,
  deleteOpenDeal,
  openTab,
  queryButton,
  queryHeading,
  selectDeals,
} from '../../support/proScreens';
import {
  buildServices,
  pressButton,
  renderApp,
  replaceFieldText,
  setAppState,
} from '../../support/renderApp';

const DEAL_NAMES = ['Alder Flats', 'Harbor Row', 'Vine Street Twelve'];

async function renderCompare(options = {}) {
  const deals = DEAL_NAMES.map(name => buildCaseDeal(name));
  const services = await renderApp({isPro: true, deals, ...options});
  await openTab('Compare');
  return services;
}

async function renderTable(...names) {
  const services = await renderCompare();
  await selectDeals(...names);
  await pressButton('Compare deals');
  return services;
}

function readRow(label) {
  return screen
    .queryAllByLabelText(new RegExp(`, ${label}: `))
    .map(cell => cell.props['aria-label'].replace(`, ${label}`, ''));
}

async function deleteComparedDeal(name) {
  await pressButton(name);
  await deleteOpenDeal();
}

function searchDeals(query) {
  fireEvent.changeText(screen.getByLabelText(/^Search/), query);
}

test('shows a free user the Paywall, then the deals after a purchase', async () => {
  await renderCompare({isPro: false});
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);

  await pressButton('Purchase');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('replaces the table with the Paywall when Pro ends', async () => {
  const services = await renderTable('Alder Flats', 'Harbor Row');

  services.billing.setIsPro(false);
  await setAppState('active');

  expect(readRow('Levered IRR')).toEqual([]);
  expect(queryButton('Purchase')).toBeOnTheScreen();
});

test('offers a new deal when fewer than two are saved', async () => {
  await renderCompare({deals: buildNumberedDeals(1)});
  expect(queryHeading('Save two deals to compare')).toBeOnTheScreen();

  await pressButton('New deal');

  expect(screen.getByLabelText('Purchase price')).toBeOnTheScreen();
});

test('offers Retry, not a new deal, when the deals could not be read', async () => {
  const services = buildServices({isPro: true, deals: buildNumberedDeals(2)});
  services.keyValueStore.setReadFailure(['deals']);
  await renderCompare({services});
  expect(queryHeading("Couldn't read your deals")).toBeOnTheScreen();

  services.keyValueStore.setReadFailure(false);
  await pressButton('Retry');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('needs two chosen deals', async () => {
  await renderCompare();

  await selectDeals('Alder Flats');

  expect(screen.getByText('Choose at least 2 deals')).toBeOnTheScreen();
  expect(queryButton('Compare deals')).toBeDisabled();
});

test.each([
  ['Levered IRR', ['12.9%, best', '9.3%', '8.2%']],
  ['DSCR Y1', ['1.89x, best', '1.22x', '—']],
  ['Price', ['$16.70M', '$26.00M', '$1.50M, best']],
  ['Units', ['96', '120', '12']],
])('marks the best value of the %s row', async (label, expectedValues) => {
  await renderTable(...DEAL_NAMES);

  expect(readRow(label)).toEqual(
    DEAL_NAMES.map((name, index) => `${name}: ${expectedValues[index]}`),
  );
});

test('keeps the choice when the user returns to it', async () => {
  await renderTable('Alder Flats', 'Harbor Row');

  await pressButton('Choose');

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

test('shows the new figures of an edited deal', async () => {
  await renderTable('Alder Flats', 'Harbor Row');

  await pressButton('Alder Flats');
  await pressButton('Edit');
  await replaceFieldText('Purchase price', '30M');
  await pressButton('Save');
  await pressButton('Back');

  expect(readRow('Price')).toEqual([
    'Alder Flats: $30.00M',
    'Harbor Row: $26.00M, best',
  ]);
});

test('drops the column of a deleted deal', async () => {
  await renderTable(...DEAL_NAMES);

  await deleteComparedDeal('Alder Flats');

  expect(readRow('Levered IRR')).toEqual([
    'Harbor Row: 9.3%, best',
    'Vine Street Twelve: 8.2%',
  ]);
});

test('returns to the choice when a deletion leaves one compared deal', async () => {
  await renderTable('Alder Flats', 'Harbor Row');

  await deleteComparedDeal('Alder Flats');

  expect(screen.getByText('Choose at least 2 deals')).toBeOnTheScreen();
});

describe('with twelve deals', () => {
  beforeEach(async () => {
    await renderCompare({
      deals: [...buildNumberedDeals(9), ...buildNumberedDeals(3, 'Tower')],
    });
    await pressButton('Select all');
  });

  test('compares them all', async () => {
    await pressButton('Compare deals');

    expect(screen.getByText(/^12 of 12 deals/)).toBeOnTheScreen();
  });

  test('Clear affects only the deals that match the search', async () => {
    searchDeals('tower');

    await pressButton('Clear');

    expect(screen.getByText('9 deals chosen')).toBeOnTheScreen();
  });

  test('has nothing to clear when no deal matches the search', () => {
    searchDeals('marina');

    expect(queryHeading('No matching deals')).toBeOnTheScreen();
    expect(queryButton('Clear')).toBeNull();
  });
});
