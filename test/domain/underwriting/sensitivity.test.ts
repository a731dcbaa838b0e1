import {calculateDealResults} from '../../../src/domain/underwriting/dealResults';
import {calculateSensitivity} from '../../../src/domain/underwriting/sensitivity';
import {buildInputs} from '../../support/dealBuilders';

test('lets the axes leave the ranges of the editor', () => {
  const inputs = buildInputs({exitCapPct: 1, rentGrowthPct: 20});

  expect(calculateSensitivity(inputs)).toMatchObject({
    exitCapPcts: [0.5, 0.75, 1, 1.25, 1.5],
    rentGrowthPcts: [18, 19, 20, 21, 22],
  });
});

test('has exactly the levered IRR in its centre', () => {
  const inputs = buildInputs({exitCapPct: 5.5});

  expect(calculateSensitivity(inputs).leveredIrrs[2][2]).toBe(
    calculateDealResults(inputs).leveredIrr,
  );
});

test('has no cell for an exit cap that is not positive', () => {
  const {cells} = calculateSensitivity(buildInputs({exitCapPct: 0.25}));

  expect(cells.map(row => row[2] === null)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('gives the cause of a cell without an IRR', () => {
  const {cells} = calculateSensitivity(buildInputs({vacancyPct: 100}));

  expect(cells[0][0]).toEqual({irr: null, nullCause: 'equityNotRecovered'});
});
