import fc from 'fast-check';
import type {DealInputs, Targets} from '../../src/domain/deal';
import {
  INPUT_FIELDS,
  INPUT_KEYS,
  RENOVATION_INPUT_KEYS,
  type FieldDefinition,
} from '../../src/domain/inputFields';

/** Uniform over the multiples of 1 ÷ `stepsPerUnit` from `min` to `max`. */
function buildStepArbitrary(min: number, max: number, stepsPerUnit = 1) {
  return fc
    .noBias(fc.integer({min: min * stepsPerUnit, max: max * stepsPerUnit}))
    .map(stepCount => stepCount / stepsPerUnit);
}

/**
 * `fc.double` is uniform over bit patterns, so nearly all of its values are
 * tiny. The other two sources add ordinary values and the bounds.
 */
function buildFieldArbitrary(field: FieldDefinition): fc.Arbitrary<number> {
  const {max} = field;
  const min = field.isMinExclusive ? Number.MIN_VALUE : field.min;
  if (field.inputType === 'integer') {
    return fc.integer({min, max});
  }
  return (
    fc
      .oneof(
        fc.double({min, max, noNaN: true}),
        buildStepArbitrary(Math.ceil(min), max, 100),
        fc.constantFrom(min, max),
      )
      // JSON has no −0.
      .map(value => (value === 0 ? 0 : value))
  );
}

/** Every valid input, including denormal amounts and rates. */
export const dealInputsArbitrary = fc.record(
  Object.fromEntries(
    INPUT_KEYS.map(key => [key, buildFieldArbitrary(INPUT_FIELDS[key])]),
  ),
  {
    requiredKeys: INPUT_KEYS.filter(
      key => !RENOVATION_INPUT_KEYS.includes(key),
    ),
    noNullPrototype: true,
  },
) as fc.Arbitrary<DealInputs>;

const realisticTermsArbitrary = fc.record({
  units: buildStepArbitrary(5, 400),
  closingCostPct: buildStepArbitrary(1, 4, 4),
  avgMonthlyRent: buildStepArbitrary(800, 3500),
  otherIncomeMonthly: buildStepArbitrary(0, 150),
  vacancyPct: buildStepArbitrary(3, 12, 2),
  rentGrowthPct: buildStepArbitrary(1, 5, 4),
  opexGrowthPct: buildStepArbitrary(2, 4, 4),
  capexReservePerUnitYr: buildStepArbitrary(200, 400),
  ltvPct: fc.noBias(fc.constantFrom(0, 50, 55, 60, 65, 70, 75, 80)),
  ratePct: buildStepArbitrary(4, 8, 8),
  amortYears: fc.noBias(fc.constantFrom(0, 20, 25, 30, 35)),
  ioYears: buildStepArbitrary(0, 5),
  loanFeePct: buildStepArbitrary(0, 2, 4),
  holdYears: buildStepArbitrary(1, 15),
  saleCostPct: buildStepArbitrary(1, 4, 4),
});

const realisticPricingArbitrary = fc.record({
  expenseRatioPct: buildStepArbitrary(30, 50),
  capRatePct: buildStepArbitrary(4.5, 8, 4),
  exitSpreadPct: buildStepArbitrary(-0.5, 1, 4),
  capexPerUnit: buildStepArbitrary(0, 10_000),
});

const renovationArbitrary = fc.oneof(
  {weight: 3, arbitrary: fc.constant({})},
  {
    weight: 1,
    arbitrary: fc.record({
      rentPremiumMonthly: buildStepArbitrary(25, 300),
      renovationYears: buildStepArbitrary(1, 5),
    }),
  },
);

/** Deals that a broker could send: priced from their income at a market cap rate. */
export const realisticInputsArbitrary: fc.Arbitrary<DealInputs> = fc
  .tuple(
    realisticTermsArbitrary,
    realisticPricingArbitrary,
    renovationArbitrary,
  )
  .map(([terms, pricing, renovation]) => {
    const annualRent = terms.avgMonthlyRent * 12;
    const opexPerUnitYr = Math.round(
      (annualRent * pricing.expenseRatioPct) / 100,
    );
    const noi =
      terms.units * (annualRent * (1 - terms.vacancyPct / 100) - opexPerUnitYr);
    return {
      ...terms,
      ...renovation,
      opexPerUnitYr,
      price: Math.round(noi / (pricing.capRatePct / 100) / 1000) * 1000,
      capexBudget: terms.units * pricing.capexPerUnit,
      exitCapPct: pricing.capRatePct + pricing.exitSpreadPct,
    };
  });

export const realisticTargetsArbitrary: fc.Arbitrary<Targets> = fc.record({
  targetIrrPct: buildStepArbitrary(6, 25, 4),
  targetDscr: buildStepArbitrary(1, 2, 20),
});
