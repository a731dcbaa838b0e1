import {searchDeals, sortDeals} from '../../src/domain/dealSearch';
import {buildDeal, getCaseInputs} from '../support/dealBuilders';

function getNames(deals) {
  return deals.map(deal => deal.name);
}

test.each([
  ['PEÑA', ['Pena Court']],
  ["o'neil", ['O’Neil Place']],
  ['roof pena', ['Pena Court']],
  ['.*', []],
  ['  ', ['Pena Court', 'O’Neil Place']],
])('the query "%s" matches %j', (query, expectedNames) => {
  const deals = [
    buildDeal({name: 'Pena Court', notes: 'New roof'}),
    buildDeal({name: 'O’Neil Place'}),
  ];

  expect(getNames(searchDeals(deals, query))).toEqual(expectedNames);
});

test('names sort without regard to case or accents, and numbers by value', () => {
  const deals = ['Phase 10', 'phase 2', 'Élan', 'Fir'].map(name =>
    buildDeal({name}),
  );

  expect(getNames(sortDeals(deals, 'name'))).toEqual([
    'Élan',
    'Fir',
    'phase 2',
    'Phase 10',
  ]);
});

test('an IRR above the range sorts first, and a total loss last', () => {
  const expectedNames = [
    'root above 1000%',
    'Alder Flats',
    'two negative roots',
    '100% vacancy',
  ];
  const deals = expectedNames
    .map(name => buildDeal({name, inputs: getCaseInputs(name)}))
    .reverse();

  expect(getNames(sortDeals(deals, 'irr'))).toEqual(expectedNames);
});
