import {buildComparisonTable} from '../../src/utils/comparisonTable';
import {getCaseInputs} from '../support/dealBuilders';

const SAMPLE_NAMES = ['Alder Flats', 'Juniper Court', 'Harbor Row'];

/** The texts of a row's cells, with a star after each best one. */
function readRow(caseNames: string[], label: string) {
  return buildComparisonTable(
    caseNames.map(name => ({inputs: getCaseInputs(name)})),
    '$',
  )
    .flatMap(group => group.rows)
    .find(row => row.label === label)
    ?.cells.map(({text, isBest}) => (isBest ? `${text}*` : text));
}

test.each([
  ['Levered IRR', ['12.9%', '13.6%*', '9.3%']],
  ['Total profit', ['$4.66M', '$1.97M', '$5.72M*']],
  ['DSCR Y1', ['1.89x*', '1.28x', '1.22x']],
  ['Break-even occupancy', ['68.3%*', '82.5%', '85.5%']],
  ['Price', ['$16.70M', '$5.40M*', '$26.00M']],
  ['Price per unit', ['$174K', '$113K*', '$217K']],
  ['Equity required', ['$6.53M', '$2.37M*', '$7.22M']],
  ['Cap rate', ['7.23%*', '5.86%', '5.25%']],
  ['Units', ['96', '48', '120']],
  ['Vacancy', ['5%', '7%', '5%']],
  ['Renovation premium', ['—', '$175', '—']],
])('shows and ranks %s', (label, expected) => {
  expect(readRow(SAMPLE_NAMES, label)).toEqual(expected);
});

test('ranks the equity multiple counting cash added after closing', () => {
  expect(
    readRow(
      ['Alder Flats', 'negative cash flow in every year'],
      'Equity multiple',
    ),
  ).toEqual(['1.71x*', '1.86x']);
});

test('shows no interest rate for a cash deal', () => {
  expect(readRow(['Alder Flats', 'no debt'], 'Interest rate')).toEqual([
    '5.9%',
    '—',
  ]);
});

test.each(['Renovation premium', 'Renovation period', 'Yield on cost'])(
  'omits %s when no deal has a premium',
  label => {
    expect(readRow(['Alder Flats', 'Harbor Row'], label)).toBeUndefined();
  },
);

test('marks an estimated input', () => {
  const inputs = getCaseInputs('Alder Flats');

  const row = buildComparisonTable(
    [{inputs, estimatedInputs: ['exitCapPct']}, {inputs}],
    '$',
  )
    .flatMap(group => group.rows)
    .find(({label}) => label === 'Exit cap rate');

  expect(row.cells.map(cell => cell.text)).toEqual(['7.25% est.', '7.25%']);
});
