import {
  DEFAULTABLE_INPUT_KEYS,
  isValidCurrencySymbol,
  parseSettings,
  STANDARD_ASSUMPTIONS,
} from '../../src/domain/settings';

test.each([undefined, null, 5, 'text', []])(
  'reads %j as the default settings',
  json => {
    expect(parseSettings(json)).toEqual({
      currencySymbol: '$',
      defaults: {},
      targets: {targetIrrPct: 12, targetDscr: 1.25},
    });
  },
);

test('replaces only the invalid fields', () => {
  const settings = parseSettings({
    currencySymbol: '€',
    defaults: {vacancyPct: 7, ltvPct: 95, holdYears: 2.5, ratePct: '6'},
    targets: {targetIrrPct: 15, targetDscr: 9},
  });

  expect(settings).toEqual({
    currencySymbol: '€',
    defaults: {vacancyPct: 7},
    targets: {targetIrrPct: 15, targetDscr: 1.25},
  });
});

test('drops a default for an input that describes one property', () => {
  const {defaults} = parseSettings({defaults: {price: 1e6, exitCapPct: 6}});

  expect(defaults).toEqual({exitCapPct: 6});
});

test('has no standard value for operating expenses or the exit cap rate', () => {
  expect(
    DEFAULTABLE_INPUT_KEYS.filter(key => !(key in STANDARD_ASSUMPTIONS)),
  ).toEqual(['opexPerUnitYr', 'exitCapPct']);
});

test.each([
  ['$', true],
  ['CHF', true],
  ['💰💰💰💰', true],
  ['', false],
  ['  ', false],
  ['EUROS', false],
  ['1', false],
  ['$\n', false],
])(
  'reports the validity of the currency symbol %j as %s',
  (symbol, expected) => {
    expect(isValidCurrencySymbol(symbol)).toBe(expected);
  },
);
