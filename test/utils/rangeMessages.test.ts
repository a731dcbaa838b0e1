import {INPUT_FIELDS, TARGET_FIELDS} from '../../src/domain/inputFields';
import {describeRangeViolation} from '../../src/utils/rangeMessages';

const FIELDS = {...INPUT_FIELDS, ...TARGET_FIELDS};

test.each([
  ['ltvPct', 'aboveMax', 'Enter 90% or less'],
  ['price', 'belowMin', 'Enter more than €0'],
  ['price', 'aboveMax', 'Enter €1T or less'],
  ['avgMonthlyRent', 'aboveMax', 'Enter €10M or less'],
  ['capexBudget', 'belowMin', 'Enter €0 or more'],
  ['rentGrowthPct', 'belowMin', 'Enter −20% or more'],
  ['units', 'aboveMax', 'Enter 10,000 or less'],
  ['holdYears', 'notInteger', 'Enter a whole number'],
  ['targetDscr', 'belowMin', 'Enter 1.00x or more'],
])('describes %s %s as "%s"', (key, violation, expected) => {
  expect(describeRangeViolation(FIELDS[key], violation, '€')).toBe(expected);
});
