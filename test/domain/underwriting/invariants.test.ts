import fc from 'fast-check';
import {analyzeDeal} from '../../../src/domain/underwriting/dealAnalysis';
import {calculateDealResults} from '../../../src/domain/underwriting/dealResults';
import {calculateSensitivity} from '../../../src/domain/underwriting/sensitivity';
import {findWarnings} from '../../../src/domain/underwriting/warnings';
import {
  dealInputsArbitrary,
  realisticInputsArbitrary,
} from '../../support/dealArbitraries';
import {CASE_TARGETS} from '../../support/dealBuilders';
import {isExpectedIrr} from '../../support/irrOracle';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 500};

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return [value];
  }
  return value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

function expectSameAmount(actual: number, expected: number, scale: number) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(
    1e-9 * Math.max(1, scale),
  );
}

describe.each([
  ['the whole valid range', dealInputsArbitrary],
  ['realistic deals', realisticInputsArbitrary],
])('over %s', (_title, inputsArbitrary) => {
  const resultsArbitrary = inputsArbitrary.map(calculateDealResults);

  test('no figure is NaN or infinite', () => {
    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const analysis = analyzeDeal(inputs, CASE_TARGETS);
        const figures = [
          analysis,
          calculateSensitivity(inputs),
          findWarnings(analysis),
        ];
        return listNumbers(figures).every(Number.isFinite);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('sources equal uses', () => {
    fc.assert(
      fc.property(resultsArbitrary, ({loanAmount, equity, totalUses}) => {
        expectSameAmount(loanAmount + equity, totalUses, totalUses);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('principal sums to the loan less its balance', () => {
    fc.assert(
      fc.property(resultsArbitrary, ({years, loanAmount, loanPayoff}) => {
        const principal = years.reduce((sum, row) => sum + row.principal, 0);
        expectSameAmount(principal, loanAmount - loanPayoff, loanAmount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('each IRR is the root of NPV nearest 0 with the sign of the profit', () => {
    fc.assert(
      fc.property(resultsArbitrary, results => {
        // A denormal amount has too few digits to locate a root.
        fc.pre(results.equity > 1e-300);
        return (
          isExpectedIrr(results.leveredCashFlows, results.leveredIrr) &&
          isExpectedIrr(results.unleveredCashFlows, results.unleveredIrr)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
