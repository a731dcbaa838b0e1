import {calculateDealResults} from '../../../src/domain/underwriting/dealResults';
import {buildInputs, getCaseInputs} from '../../support/dealBuilders';

test('has no return metrics when the loan exceeds the uses', () => {
  const results = calculateDealResults(buildInputs({ltvPct: 110}));

  expect(results).toMatchObject({
    equity: -912_300,
    leveredIrr: null,
    unleveredIrr: null,
    equityMultiple: null,
    cocY1: null,
    affoYieldY1: null,
    totalProfit: null,
  });
});

test('stops paying once the loan is repaid', () => {
  const {years} = calculateDealResults(
    getCaseInputs('loan repaid before exit'),
  );

  expect(years[2].loanBalanceEnd).toBe(0);
  expect(years[3].debtService).toBe(0);
});

test('amortizes in equal parts at a rate too small to change 1 + r', () => {
  const inputs = buildInputs({ratePct: 1e-18, amortYears: 10, ioYears: 0});

  expect(calculateDealResults(inputs).years[0].principal).toBeCloseTo(
    1_085_500,
    2,
  );
});
