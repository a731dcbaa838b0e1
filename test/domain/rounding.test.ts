import {roundDownToDigits, roundToDigits} from '../../src/domain/rounding';

test.each([
  [1.005, 2, 1.01],
  [-1.005, 2, -1.01],
  [2.5, 0, 3],
  [-2.5, 0, -3],
  [1.0049, 2, 1],
  [8.345, 2, 8.35],
  [999_999_999_999.49, 0, 999_999_999_999],
  [2_000_000_000_000_000.25, 0, 2_000_000_000_000_000],
  [Number.MAX_VALUE, 2, Number.MAX_VALUE],
])('rounds %p to %p digits as %p', (value, fractionDigits, expected) => {
  expect(roundToDigits(value, fractionDigits)).toBe(expected);
});

test.each([-0, -0.004, -Number.MIN_VALUE])('rounds %p to positive 0', value => {
  expect(roundToDigits(value, 2)).toBe(0);
});

test.each([
  [58.69, 1, 58.6],
  [0.29, 2, 0.29],
  [89.99999999999999, 1, 90],
])('rounds %p down to %p digits as %p', (value, fractionDigits, expected) => {
  expect(roundDownToDigits(value, fractionDigits)).toBe(expected);
});
