import {
  groupDigits,
  replaceMultiplier,
  toggleSign,
} from '../../src/utils/fieldText';

test.each([
  ['1000000000000', '1,000,000,000,000'],
  ['-1250.50', '-1,250.50'],
  ['0.0625', '0.0625'],
  ['', ''],
])('groups "%s" as "%s"', (text, expectedText) => {
  expect(groupDigits(text)).toBe(expectedText);
});

test.each([
  ['-3', '3'],
  ['−3', '3'],
  ['+3', '-3'],
  ['', '-'],
])('changes the sign of "%s" to give "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});

test.each([
  ['4.1', '4.1M'],
  ['4.1 k', '4.1M'],
  ['4.1MM', '4.1M'],
  ['', ''],
])('applies M to "%s" to give "%s"', (text, expectedText) => {
  expect(replaceMultiplier(text, 'M')).toBe(expectedText);
});
