import type {DealInputs} from '../../../src/domain/deal';
import {calculateAverageAssumptions} from '../../../src/domain/underwriting/comps';
import {buildInputs, getCaseInputs} from '../../support/dealBuilders';

function averageComps(...overridesList: Partial<DealInputs>[]) {
  return calculateAverageAssumptions(overridesList.map(buildInputs));
}

test('averages every rate and per-unit input, and nothing else', () => {
  const comps = ['Alder Flats', 'Juniper Court'].map(getCaseInputs);

  expect(calculateAverageAssumptions(comps)).toEqual({
    closingCostPct: 2.25,
    avgMonthlyRent: 1447.5,
    otherIncomeMonthly: 72.5,
    vacancyPct: 6,
    rentGrowthPct: 3,
    opexPerUnitYr: 7600,
    opexGrowthPct: 3,
    capexReservePerUnitYr: 275,
    ltvPct: 67.5,
    ratePct: 6.45,
    amortYears: 30,
    ioYears: 2,
    loanFeePct: 1,
    holdYears: 5,
    exitCapPct: 6.75,
    saleCostPct: 2.25,
  });
});

test.each([
  ['vacancyPct', 1, 1.01, 1.01],
  ['rentGrowthPct', -3, 3.01, 0.01],
  ['ratePct', 5.875, 6, 5.938],
  ['holdYears', 5, 10, 8],
  ['amortYears', 0, 30, 30],
  ['amortYears', 0, 0, 0],
] as const)(
  'averages %s of %p and %p to %p',
  (key, first, second, expected) => {
    expect(averageComps({[key]: first}, {[key]: second})[key]).toBe(expected);
  },
);

test('counts a cash deal in the LTV but not in the loan terms', () => {
  const cashDeal = {
    ltvPct: 0,
    ratePct: 0,
    amortYears: 10,
    ioYears: 0,
    loanFeePct: 0,
  };

  expect(averageComps({}, cashDeal)).toMatchObject({
    ltvPct: 32.5,
    ratePct: 5.9,
    amortYears: 30,
    ioYears: 2,
    loanFeePct: 1,
  });
});

test.each(['ratePct', 'amortYears', 'ioYears', 'loanFeePct'])(
  'omits %s when no comp has a loan',
  key => {
    expect(averageComps({ltvPct: 0}, {ltvPct: 0})).not.toHaveProperty(key);
  },
);
