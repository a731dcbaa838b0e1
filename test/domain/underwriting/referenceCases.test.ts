import {calculateScreeningMetrics} from '../../../src/domain/underwriting/dealAnalysis';
import {
  calculateDealResults,
  calculateLeveredIrr,
} from '../../../src/domain/underwriting/dealResults';
import {calculateSensitivity} from '../../../src/domain/underwriting/sensitivity';
import fixture from '../../fixtures/deals.json';

/** Above this magnitude a figure is an amount, which may differ by half a cent. */
const MIN_AMOUNT = 1000;

/** Replaces each number in `expected` by a matcher with its tolerance. */
function buildMatcher(expected: unknown): unknown {
  if (typeof expected === 'number') {
    return expect.closeTo(expected, Math.abs(expected) > MIN_AMOUNT ? 2 : 7);
  }
  if (Array.isArray(expected)) {
    return expected.map(buildMatcher);
  }
  return expected === null
    ? null
    : expect.objectContaining(
        Object.fromEntries(
          Object.entries(expected as object).map(([key, value]) => [
            key,
            buildMatcher(value),
          ]),
        ),
      );
}

describe.each(fixture.cases)('$name', dealCase => {
  const {inputs, targets, expectedResults, expectedMetrics} = dealCase;

  test('gives the reference results', () => {
    expect(calculateDealResults(inputs)).toEqual(buildMatcher(expectedResults));
  });

  test('gives the reference IRR without the other results', () => {
    expect(calculateLeveredIrr(inputs)).toEqual(
      buildMatcher(expectedResults.leveredIrr),
    );
  });

  test('gives the reference screening metrics', () => {
    expect(calculateScreeningMetrics(inputs, targets)).toEqual(
      buildMatcher(expectedMetrics),
    );
  });
});

test.each(fixture.cases.filter(dealCase => dealCase.expectedSensitivity))(
  '$name gives the reference sensitivity grid',
  ({inputs, expectedSensitivity}) => {
    expect(calculateSensitivity(inputs).leveredIrrs).toEqual(
      buildMatcher(expectedSensitivity),
    );
  },
);
