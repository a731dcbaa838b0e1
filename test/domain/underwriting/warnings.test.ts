import {analyzeDeal} from '../../../src/domain/underwriting/dealAnalysis';
import {findWarnings} from '../../../src/domain/underwriting/warnings';
import {
  buildInputs,
  CASE_TARGETS,
  getCaseInputs,
} from '../../support/dealBuilders';
import type {DealInputs} from '../../../src/domain/deal';

function listWarningKinds(inputs: DealInputs, targets = CASE_TARGETS) {
  return findWarnings(analyzeDeal(inputs, targets)).map(({kind}) => kind);
}

// Alder Flats has a 7.23% cap rate, a lender DSCR of 1.53 and a loan of 10.86M.
describe.each([
  ['nonPositiveExitNoi', {opexPerUnitYr: 21_000}, {opexPerUnitYr: 20_900}],
  ['saleBelowLoan', {exitCapPct: 13.5}, {exitCapPct: 13}],
  ['additionalEquity', {amortYears: 10}, {amortYears: 15}],
  ['lowLenderDscr', {ltvPct: 80.5}, {ltvPct: 79.9}],
  ['lowAnnualDscr', {rentGrowthPct: -3}, {rentGrowthPct: 0}],
  ['negativeLeverage', {ratePct: 7.24}, {ratePct: 7.234}],
  ['exitCapCompression', {exitCapPct: 7.22}, {exitCapPct: 7.226}],
  [
    'unfundedRenovation',
    {rentPremiumMonthly: 100, capexBudget: 0},
    {rentPremiumMonthly: 100, capexBudget: 1},
  ],
])('%s', (kind, triggeringOverrides, safeOverrides) => {
  test(`appears with ${JSON.stringify(triggeringOverrides)}`, () => {
    expect(listWarningKinds(buildInputs(triggeringOverrides))).toContain(kind);
  });

  test(`does not appear with ${JSON.stringify(safeOverrides)}`, () => {
    expect(listWarningKinds(buildInputs(safeOverrides))).not.toContain(kind);
  });
});

test('finds nothing in a sound deal', () => {
  expect(listWarningKinds(buildInputs())).toEqual([]);
});

test('compares the DSCR with the given target', () => {
  const targets = {...CASE_TARGETS, targetDscr: 1.6};

  expect(listWarningKinds(buildInputs(), targets)).toEqual(['lowLenderDscr']);
});

test('gives a cash deal no loan warning', () => {
  expect(listWarningKinds(buildInputs({ltvPct: 0, vacancyPct: 100}))).toEqual([
    'nonPositiveExitNoi',
    'additionalEquity',
  ]);
});

test('lists the most severe warning first', () => {
  expect(listWarningKinds(getCaseInputs('100% vacancy'))).toEqual([
    'nonPositiveExitNoi',
    'saleBelowLoan',
    'additionalEquity',
    'lowLenderDscr',
    'negativeLeverage',
  ]);
});
