import type {InputKey} from '../domain/deal';
import {INPUT_FIELDS} from '../domain/inputFields';
import {roundToDigits} from '../domain/rounding';
import {
  CAP_RATE_DIGITS,
  MULTIPLE_DIGITS,
  PERCENT_DIGITS,
} from '../domain/underwriting/precision';

/** Stands for a figure that is undefined. */
export const EMPTY_FIGURE = '—';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';
const MAX_INPUT_PERCENT_DIGITS = 3;

/** `toFixed` returns exponent notation from this magnitude on. */
const MIN_EXPONENTIAL_MAGNITUDE = 1e21;

/** Smaller amounts are as short in full, and "K" would hide most of them. */
const MIN_COMPACT_AMOUNT = 10_000;

const COMPACT_SCALES = [
  {suffix: 'K', divisor: 1e3, fractionDigits: 0},
  {suffix: 'M', divisor: 1e6, fractionDigits: 2},
  {suffix: 'B', divisor: 1e9, fractionDigits: 2},
];
const LARGEST_COMPACT_SCALE = {suffix: 'T', divisor: 1e12, fractionDigits: 2};

function formatMagnitude(magnitude: number, fractionDigits: number): string {
  if (magnitude >= MIN_EXPONENTIAL_MAGNITUDE) {
    return magnitude.toExponential(2);
  }
  let text = magnitude.toFixed(fractionDigits);
  const integerLength = fractionDigits > 0 ? text.indexOf('.') : text.length;
  for (let index = integerLength - 3; index > 0; index -= 3) {
    text = `${text.slice(0, index)},${text.slice(index)}`;
  }
  return text;
}

/** Grouped digits. `prefix` goes between the sign and the digits. */
function formatNumber(
  value: number,
  fractionDigits: number,
  prefix = '',
): string {
  const rounded = roundToDigits(value, fractionDigits);
  const sign = rounded < 0 ? MINUS_SIGN : '';
  return sign + prefix + formatMagnitude(Math.abs(rounded), fractionDigits);
}

/** The fewest fraction digits that show `value` rounded to `maxDigits`. */
function countFractionDigits(value: number, maxDigits: number): number {
  const rounded = roundToDigits(value, maxDigits);
  let digitCount = 0;
  while (
    digitCount < maxDigits &&
    roundToDigits(rounded, digitCount) !== rounded
  ) {
    digitCount += 1;
  }
  return digitCount;
}

function getCurrencyPrefix(currencySymbol: string): string {
  const lastCharacter = currencySymbol.slice(-1);
  const isLetter = lastCharacter.toLowerCase() !== lastCharacter.toUpperCase();
  return isLetter ? currencySymbol + NO_BREAK_SPACE : currencySymbol;
}

/** Whole units: "−$105,984". An empty `currencySymbol` gives a bare amount. */
export function formatMoney(
  amount: number | null,
  currencySymbol: string,
): string {
  return amount === null
    ? EMPTY_FIGURE
    : formatNumber(amount, 0, getCurrencyPrefix(currencySymbol));
}

/** "$9,500", "$543K", "$16.70M", "$1.25B", "$1.00T". */
export function formatCompactMoney(
  amount: number | null,
  currencySymbol: string,
): string {
  if (amount === null) {
    return EMPTY_FIGURE;
  }
  const magnitude = Math.abs(amount);
  if (roundToDigits(magnitude, 0) < MIN_COMPACT_AMOUNT) {
    return formatMoney(amount, currencySymbol);
  }
  const {suffix, divisor, fractionDigits} =
    COMPACT_SCALES.find(
      scale =>
        roundToDigits(magnitude / scale.divisor, scale.fractionDigits) < 1000,
    ) ?? LARGEST_COMPACT_SCALE;
  const prefix = getCurrencyPrefix(currencySymbol);
  return formatNumber(amount / divisor, fractionDigits, prefix) + suffix;
}

/** `fraction` 0.129 gives "12.9%". */
export function formatPercent(
  fraction: number | null,
  fractionDigits = PERCENT_DIGITS,
): string {
  return fraction === null
    ? EMPTY_FIGURE
    : `${formatNumber(fraction * 100, fractionDigits)}%`;
}

/** `fraction` 0.0723 gives "7.23%". */
export function formatCapRate(fraction: number | null): string {
  return formatPercent(fraction, CAP_RATE_DIGITS);
}

export function formatIrr(irr: number | null): string {
  return irr === null ? 'n/a' : formatPercent(irr);
}

export function formatMultiple(value: number | null): string {
  return value === null
    ? EMPTY_FIGURE
    : `${formatNumber(value, MULTIPLE_DIGITS)}x`;
}

/** "1 unit", "1,200 units". The plural of `singularNoun` must end in "s". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count, 0)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** A percentage as the user enters it: 12 gives "12%", 5.875 gives "5.875%". */
export function formatInputPercent(
  percentage: number,
  minFractionDigits = 0,
): string {
  const digitCount = countFractionDigits(percentage, MAX_INPUT_PERCENT_DIGITS);
  return `${formatNumber(percentage, Math.max(digitCount, minFractionDigits))}%`;
}

/** "$1,447.50", "6.45%", "30 years", "Interest-only". */
export function formatInputValue(
  key: InputKey,
  value: number | null,
  currencySymbol: string,
): string {
  if (value === null) {
    return EMPTY_FIGURE;
  }
  if (key === 'amortYears' && value === 0) {
    return 'Interest-only';
  }
  switch (INPUT_FIELDS[key].unit) {
    case 'moneyPerUnitMonth':
    case 'moneyPerUnitYear': {
      const hasCents = countFractionDigits(value, 2) > 0;
      const prefix = getCurrencyPrefix(currencySymbol);
      return formatNumber(value, hasCents ? 2 : 0, prefix);
    }
    case 'money':
    case 'moneyPerYear':
      return formatMoney(value, currencySymbol);
    case 'percent':
    case 'percentPerYear':
      return formatInputPercent(value);
    case 'years':
      return formatCount(value, 'year');
    case 'count':
      return formatNumber(value, 0);
    case 'multiple':
      return formatMultiple(value);
  }
}
