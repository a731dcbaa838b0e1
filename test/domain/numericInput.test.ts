import fc from 'fast-check';
import {parseNumericInput} from '../../src/domain/numericInput';
import referenceCases from '../fixtures/numeric-input.json';

test.each(referenceCases)(
  'reads "$text" in a $inputType field as $expected',
  ({text, inputType, expected}) => {
    expect(parseNumericInput(text, inputType)).toBe(expected);
  },
);

test.each([
  ['money', '1\u202f250\u00a0000,50\u00a0€', 1250000.5],
  ['money', '\u202a$1,250,000\u202c\r\n', 1250000],
  ['money', ' $ 1,800.00 \t', 1800],
  ['money', "CHF 1'250'000.50", 1250000.5],
  ['money', '$16,700,000 USD', 16700000],
  ['money', 'US$4.1M', 4100000],
  ['money', 'R$ 1.250,50', 1250.5],
  ['money', '₹1,25,00,000', 12500000],
  ['money', 'Rs. 500', 500],
  ['money', '12,5 M$', 12500000],
  ['money', '$12.5 million', 12500000],
  ['money', '1,250.5K', 1250500],
  ['money', '.5M', 500000],
  ['money', '-$500', -500],
  ['money', '$-500', -500],
  ['money', '$ (1,500)', -1500],
  ['money', '-0', 0],
  ['decimal', '(2.0%)', -2],
  ['decimal', '(2.0)%', -2],
  ['decimal', '–1,5', -1.5],
  ['decimal', '1.25x', 1.25],
  ['integer', '96 Units', 96],
  ['integer', '30 yrs', 30],
])('reads pasted %s text %j as %d', (inputType, text, expected) => {
  expect(parseNumericInput(text, inputType)).toBe(expected);
});

test.each([
  ['money', '1250,000'],
  ['money', '1250.000'],
  ['money', '1,8000'],
  ['money', '0,500'],
  ['money', '$1.2bn'],
  ['money', '1.2B$'],
  ['money', '5 Cr'],
  ['money', '1$800'],
  ['money', '$1,700-$1,900'],
  ['money', '$1,800/yr'],
  ['money', '1,800²'],
  ['money', '45%'],
  ['money', '$'],
  ['money', 'K'],
  ['money', '--5'],
  ['money', '0x10'],
  ['money', 'Infinity'],
  ['decimal', '$6'],
  ['decimal', '6 1/2'],
  ['decimal', '.'],
  ['decimal', '50 bp'],
  ['integer', '2K'],
  ['integer', '360 months'],
])('refuses ambiguous or malformed %s text %j', (inputType, text) => {
  expect(parseNumericInput(text, inputType)).toBeNull();
});

test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR'])(
  'reads any amount formatted for %s',
  locale => {
    const {format} = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
    });
    fc.assert(
      fc.property(fc.integer({min: 0, max: 1e14}), cents => {
        expect(parseNumericInput(format(cents / 100), 'money')).toBe(
          cents / 100,
        );
      }),
      {seed: 1},
    );
  },
);

test('multiplies by M without a floating-point error', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 99_999}), thousands => {
      const text = `${(thousands / 1000).toFixed(3)}M`;
      expect(parseNumericInput(text, 'money')).toBe(thousands * 1000);
    }),
    {seed: 2},
  );
});

test('refuses a number beyond the floating-point range', () => {
  expect(parseNumericInput('9'.repeat(400), 'money')).toBeNull();
});
