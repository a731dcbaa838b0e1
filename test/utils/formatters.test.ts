import {
  formatCompactMoney,
  formatCount,
  formatInputPercent,
  formatInputValue,
  formatIrr,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '../../src/utils/formatters';

test.each([
  [1_207_296.4, '$', '$1,207,296'],
  [-105_983.5, '$', '−$105,984'],
  [-0.4, '$', '$0'],
  [999.5, '', '1,000'],
  [1500, 'CHF', 'CHF\u00a01,500'],
  [1500, 'zł', 'zł\u00a01,500'],
  [1500, 'R$', 'R$1,500'],
  [5_253_621_626_005_591, '€', '€5,253,621,626,005,591'],
  [null, '$', '—'],
])(
  'formats the amount %p with the symbol %p as %p',
  (amount, symbol, expected) => {
    expect(formatMoney(amount, symbol)).toBe(expected);
  },
);

test.each([
  [9999, '$9,999'],
  [9999.5, '$10K'],
  [542_851, '$543K'],
  [999_500, '$1.00M'],
  [-16_700_000, '−$16.70M'],
  [999_995_000, '$1.00B'],
  [1.25e9, '$1.25B'],
  [1e12, '$1.00T'],
  [5e15, '$5,000.00T'],
])('abbreviates %p as %p', (amount, expected) => {
  expect(formatCompactMoney(amount, '$')).toBe(expected);
});

test.each([
  [0.12916, 1, '12.9%'],
  [0.1195, 1, '12.0%'],
  [0.07225, 2, '7.23%'],
  [-0.0115, 1, '−1.2%'],
  [-0.0004, 1, '0.0%'],
  [12.5, 1, '1,250.0%'],
  [1e100, 1, '1.00e+102%'],
  [null, 1, '—'],
])(
  'formats the fraction %p to %p digits as %p',
  (fraction, digits, expected) => {
    expect(formatPercent(fraction, digits)).toBe(expected);
  },
);

test('formats an undefined IRR as n/a', () => {
  expect(formatIrr(null)).toBe('n/a');
});

test.each([
  [1.8615, '1.86x'],
  [1.005, '1.01x'],
  [-0.769, '−0.77x'],
  [null, '—'],
])('formats the multiple %p as %p', (value, expected) => {
  expect(formatMultiple(value)).toBe(expected);
});

test.each([
  ['avgMonthlyRent', 1447.5, '$1,447.50'],
  ['opexPerUnitYr', 7600.001, '$7,600'],
  ['price', 16_700_000, '$16,700,000'],
  ['units', 1200, '1,200'],
  ['ratePct', 6.45, '6.45%'],
  ['ratePct', 5.875, '5.875%'],
  ['rentGrowthPct', -1.5, '−1.5%'],
  ['vacancyPct', 6, '6%'],
  ['amortYears', 30, '30 years'],
  ['amortYears', 0, 'Interest-only'],
  ['holdYears', 1, '1 year'],
] as const)('formats %s of %p as %p', (key, value, expected) => {
  expect(formatInputValue(key, value, '$')).toBe(expected);
});

test('pads an entered percentage without dropping its digits', () => {
  expect([3, 2.75].map(value => formatInputPercent(value, 1))).toEqual([
    '3.0%',
    '2.75%',
  ]);
});

test.each([
  [1, '1 unit'],
  [1200, '1,200 units'],
])('formats the count %p as %p', (count, expected) => {
  expect(formatCount(count, 'unit')).toBe(expected);
});
