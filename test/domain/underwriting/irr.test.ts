import {calculateIrr} from '../../../src/domain/underwriting/irr';

test.each([
  ['a gain', [-100, 110], 0.1],
  ['a loss', [-100, 0, 25], -0.5],
  ['a bond at par', [-100, 7, 7, 7, 107], 0.07],
  ['a delayed start', [0, -100, 0, 121, 0], 0.1],
  ['a series that sums to 0', [-100, 40, 60], 0],
  ['a return near the upper limit', [-1, 10.9], 9.9],
  ['a return near the lower limit', [-100, 1.5], -0.985],
  ['amounts near the smallest double', [-1e-300, 2e-300], 1],
  ['a profit with roots at −50% and 100%', [-100, 250, -100], 1],
  ['a loss with roots at −20% and −50%', [-100, 130, -40], -0.2],
  ['a profit with roots at 10%, 20% and 30%', [-1000, 3600, -4310, 1716], 0.1],
])('solves %s', (_title, cashFlows, expected) => {
  expect(calculateIrr(cashFlows)).toBeCloseTo(expected, 7);
});

test.each([
  ['no flows', []],
  ['only zeros', [0, 0, 0]],
  ['only outflows', [-1, -2]],
  ['only inflows', [1, 2]],
  ['a root above 1000%', [-1, 11.1]],
  ['a root below −99%', [-100, 0.5]],
  ['sign changes without a root', [-100, 50, -100]],
  ['a loss with roots at 10% and 20%', [-100, 230, -132]],
])('returns null for %s', (_title, cashFlows) => {
  expect(calculateIrr(cashFlows)).toBeNull();
});
