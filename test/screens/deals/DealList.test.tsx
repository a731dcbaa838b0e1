import {screen} from '@testing-library/react-native';
import {buildDeal, getCaseInputs} from '../../support/dealBuilders';
import {getListedNames, performRowAction} from '../../support/dealListActions';
import {
  pressButton,
  pressControl,
  renderApp,
  replaceFieldText,
} from '../../support/renderApp';

const nineDeals = [
  ...['Oak', 'Pine', 'Quince', 'Rowan', 'Spruce'].map(name =>
    buildDeal({name}),
  ),
  buildDeal({name: 'Teak', notes: 'Needs a new roof'}),
  buildDeal({name: 'Café Lofts'}),
  buildDeal({name: 'Harbor Row', inputs: getCaseInputs('Harbor Row')}),
  buildDeal({name: 'Juniper Court', inputs: getCaseInputs('Juniper Court')}),
];

function renderList(deals = nineDeals) {
  return renderApp({deals, isPro: true});
}

test('eight deals have no search or sort control', async () => {
  await renderList(nineDeals.slice(1));

  expect(screen.queryByLabelText('Search deals')).toBeNull();
  expect(screen.queryByRole('button', {name: /^Sort/})).toBeNull();
});

test.each([
  ['harbor', 'Harbor Row'],
  ['roof', 'Teak'],
  ['cafe', 'Café Lofts'],
])('searching for "%s" lists %s', async (query, expectedName) => {
  await renderList();

  await replaceFieldText('Search deals', query);

  expect(getListedNames()).toEqual([expectedName]);
});

test('a search without a match says so until it is cleared', async () => {
  await renderList();

  await replaceFieldText('Search deals', 'willow');
  expect(screen.getByText('No matching deals')).toBeOnTheScreen();

  await pressButton('Clear search');
  expect(getListedNames()[0]).toBe('Oak');
});

test('a query does not return after its field has been hidden', async () => {
  await renderList();
  await replaceFieldText('Search deals', 'harbor');
  await performRowAction('Harbor Row', 'delete');
  await pressButton('Delete');

  await performRowAction('Oak', 'duplicate');

  expect(getListedNames()[0]).toBe('Oak copy');
});

test.each([
  ['Highest IRR', 'Juniper Court'],
  ['Highest price', 'Harbor Row'],
  ['Name, A to Z', 'Café Lofts'],
])('"%s" lists %s first', async (orderName, expectedName) => {
  await renderList();

  await pressButton('Sort: Last updated');
  await pressControl('radio', orderName);

  expect(getListedNames()[0]).toBe(expectedName);
});
