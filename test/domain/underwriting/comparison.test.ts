import {flagBestValues} from '../../../src/domain/underwriting/comparison';

test.each([
  ['the highest value', [1, 3, 2], 'highest', [false, true, false]],
  ['the lowest value', [1, 3, 2], 'lowest', [true, false, false]],
  ['a negative value over null', [null, -5], 'highest', [false, true]],
  ['a positive value over null', [null, 5], 'lowest', [false, true]],
  ['values that tie as shown', [2.04, 1.96, 1], 'highest', [true, true, false]],
  ['nothing when all tie as shown', [2.04, 1.96], 'highest', [false, false]],
  ['nothing when all are null', [null, null], 'lowest', [false, false]],
] as const)('flags %s', (_title, values, direction, expected) => {
  expect(flagBestValues(values, direction, value => value.toFixed(1))).toEqual(
    expected,
  );
});
