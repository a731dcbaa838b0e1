import {roundToDigits} from '../rounding';

/** Fraction digits shown for IRRs and yields, as percentages. */
export const PERCENT_DIGITS = 1;
/** Fraction digits shown for cap rates, as percentages. */
export const CAP_RATE_DIGITS = 2;
/** Fraction digits shown for equity multiples and DSCRs. */
export const MULTIPLE_DIGITS = 2;

/** Compares two figures as the user reads them, at `fractionDigits`. */
export function isBelowAsDisplayed(
  value: number,
  threshold: number,
  fractionDigits: number,
): boolean {
  return (
    roundToDigits(value, fractionDigits) <
    roundToDigits(threshold, fractionDigits)
  );
}
