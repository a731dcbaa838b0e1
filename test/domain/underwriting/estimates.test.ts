import fc from 'fast-check';
import {
  findRangeViolation,
  INPUT_FIELDS,
} from '../../../src/domain/inputFields';
import {
  estimateExitCapPct,
  estimateOpexPerUnitYr,
} from '../../../src/domain/underwriting/estimates';
import {dealInputsArbitrary} from '../../support/dealArbitraries';
import {buildInputs} from '../../support/dealBuilders';

test('estimates operating expenses at 45% of EGI before any premium', () => {
  // (1,745 + 95) × 12 × 0.95 × 0.45 = 9,439.20
  expect(estimateOpexPerUnitYr(buildInputs({rentPremiumMonthly: 200}))).toBe(
    9439,
  );
});

test.each([
  ['7.23%', 16_700_000, 7.75],
  ['6.04%', 20_000_000, 6.55],
  ['0.12%', 1e9, 1],
  ['121%', 1e6, 20],
])(
  'estimates the exit cap from a going-in cap rate of %s',
  (_capRate, price, expected) => {
    expect(estimateExitCapPct(buildInputs({price}))).toBe(expected);
  },
);

test.each([
  ['opexPerUnitYr', estimateOpexPerUnitYr],
  ['exitCapPct', estimateExitCapPct],
] as const)('keeps the estimate of %s in its range', (key, estimate) => {
  fc.assert(
    fc.property(
      dealInputsArbitrary,
      inputs =>
        findRangeViolation(INPUT_FIELDS[key], estimate(inputs)) === null,
    ),
    {seed: 1, numRuns: 300},
  );
});
