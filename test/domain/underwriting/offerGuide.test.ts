import fc from 'fast-check';
import type {DealInputs, Targets} from '../../../src/domain/deal';
import {
  findRangeViolation,
  INPUT_FIELDS,
} from '../../../src/domain/inputFields';
import {
  analyzeDeal,
  calculateScreeningMetrics,
  type DealAnalysis,
} from '../../../src/domain/underwriting/dealAnalysis';
import {calculateDealResults} from '../../../src/domain/underwriting/dealResults';
import {
  getIrrStanding,
  getLeveredIrrOutcome,
} from '../../../src/domain/underwriting/irrOutcome';
import {
  calculateLoanGuide,
  calculatePriceGuide,
} from '../../../src/domain/underwriting/offerGuide';
import {findWarnings} from '../../../src/domain/underwriting/warnings';
import {
  dealInputsArbitrary,
  realisticInputsArbitrary,
  realisticTargetsArbitrary,
} from '../../support/dealArbitraries';
import {
  buildInputs,
  CASE_TARGETS,
  getCaseInputs,
} from '../../support/dealBuilders';

function assertProperty(
  inputsArbitrary: fc.Arbitrary<DealInputs>,
  check: (inputs: DealInputs, targets: Targets) => void,
) {
  fc.assert(fc.property(inputsArbitrary, realisticTargetsArbitrary, check), {
    seed: 5,
    numRuns: 300,
  });
}

function expectValidAndFinanceable(trial: DealAnalysis) {
  expect(findRangeViolation(INPUT_FIELDS.price, trial.inputs.price)).toBeNull();
  expect(
    findRangeViolation(INPUT_FIELDS.ltvPct, trial.inputs.ltvPct),
  ).toBeNull();
  expect(findWarnings(trial).map(({kind}) => kind)).not.toContain(
    'lowLenderDscr',
  );
}

test('the IRR is the target at maxOfferPrice and maxOfferLtvPct', () => {
  assertProperty(realisticInputsArbitrary, (inputs, targets) => {
    const {maxOfferPrice: price, maxOfferLtvPct: ltvPct} =
      calculateScreeningMetrics(inputs, targets);
    fc.pre(price !== null && ltvPct !== null);

    const {leveredIrr} = calculateDealResults({...inputs, price, ltvPct});

    expect(leveredIrr).toBeCloseTo(targets.targetIrrPct / 100, 7);
  });
});

test('the lender DSCR is the target at maxLoanAmount, below the maximum LTV', () => {
  assertProperty(realisticInputsArbitrary, (inputs, targets) => {
    const {maxLoanAmount} = calculateScreeningMetrics(inputs, targets);
    const ltvPct = ((maxLoanAmount ?? 0) / inputs.price) * 100;
    fc.pre(ltvPct > 0 && ltvPct < 89.999);

    const {lenderDscr} = calculateScreeningMetrics(
      {...inputs, ltvPct},
      targets,
    );

    expect(lenderDscr).toBeCloseTo(targets.targetDscr, 9);
  });
});

test('the profit is 0 at breakEvenExitCap', () => {
  assertProperty(realisticInputsArbitrary, (inputs, targets) => {
    const {breakEvenExitCap} = calculateScreeningMetrics(inputs, targets);
    fc.pre(breakEvenExitCap !== null);

    const {totalProfit} = calculateDealResults({
      ...inputs,
      exitCapPct: breakEvenExitCap * 100,
    });

    expect(totalProfit).toBeCloseTo(0, 3);
  });
});

test('a realistic deal with a maxOfferPrice has a price to try', () => {
  assertProperty(realisticInputsArbitrary, (inputs, targets) => {
    expect(calculatePriceGuide(inputs, targets).ok).toBe(
      calculateScreeningMetrics(inputs, targets).maxOfferPrice !== null,
    );
  });
});

describe.each([
  ['the whole valid range', dealInputsArbitrary],
  ['realistic deals', realisticInputsArbitrary],
])('over %s', (_title, inputsArbitrary) => {
  test('the trial price is valid and meets both targets', () => {
    assertProperty(inputsArbitrary, (inputs, targets) => {
      const guide = calculatePriceGuide(inputs, targets);
      fc.pre(guide.ok);

      const trial = analyzeDeal({...inputs, ...guide.trialInputs}, targets);

      expectValidAndFinanceable(trial);
      expect(
        getIrrStanding(
          getLeveredIrrOutcome(trial.results),
          targets.targetIrrPct,
        ),
      ).toBe('meetsTarget');
    });
  });

  test('the trial loan is valid and meets the DSCR target', () => {
    assertProperty(inputsArbitrary, (inputs, targets) => {
      const guide = calculateLoanGuide(inputs, targets);
      fc.pre(guide.ok);

      expectValidAndFinanceable(
        analyzeDeal({...inputs, ...guide.trialInputs}, targets),
      );
    });
  });
});

test('rounds an offer below 100,000 down to a whole amount', () => {
  // One year of 11,400 NOI and a sale at 57,000, discounted at 12%: 61,071.43.
  const inputs = {
    ...getCaseInputs('zero profit'),
    units: 1,
    avgMonthlyRent: 1000,
    opexPerUnitYr: 0,
  };

  expect(calculatePriceGuide(inputs, CASE_TARGETS)).toMatchObject({
    price: 61_071,
  });
});

test('tries the maximum price when the offer exceeds it', () => {
  const inputs = buildInputs({units: 10_000, avgMonthlyRent: 1e7});

  expect(calculatePriceGuide(inputs, CASE_TARGETS)).toMatchObject({
    trialInputs: {price: 1e12},
  });
});

test.each([
  ['100% vacancy', 'noSupportedLoan'],
  ['sign change without a root', 'targetUnreachable'],
  ['two positive roots and a loss', 'unreliableIrr'],
])('gives the case "%s" no offer, for the reason %s', (caseName, reason) => {
  expect(calculatePriceGuide(getCaseInputs(caseName), CASE_TARGETS)).toEqual({
    ok: false,
    reason,
  });
});

test.each([
  ['no debt', 'cashDeal'],
  ['100% vacancy', 'noSupportedLoan'],
])('gives the case "%s" no loan, for the reason %s', (caseName, reason) => {
  expect(calculateLoanGuide(getCaseInputs(caseName), CASE_TARGETS)).toEqual({
    ok: false,
    reason,
  });
});
