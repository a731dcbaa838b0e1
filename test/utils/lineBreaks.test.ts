import {bindMinusSigns, joinFacts} from '../../src/utils/lineBreaks';

test('leaves a breakable space only between facts', () => {
  expect(joinFacts(['96 units', '5-year hold']).split(/[ -]/)).toEqual([
    '96\u00A0units\u00A0·',
    '5\u2011year\u00A0hold',
  ]);
});

test('binds a minus sign to the currency symbol after it', () => {
  expect(bindMinusSigns('NOI is −$420K')).toBe('NOI is −\u2060$420K');
});

test('leaves a subtraction as it is', () => {
  expect(bindMinusSigns('$5 − $3')).toBe('$5 − $3');
});
