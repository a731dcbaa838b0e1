import {
  findRangeViolation,
  type FieldDefinition,
  type NumericInputType,
  type RangeViolation,
} from './inputFields';
import {isAmbiguousNumber, parseNumericInput} from './numericInput';
import {roundToDigits} from './rounding';

/**
 * The state of one numeric field. `amount` is null while `text` is blank or
 * unreadable, and may be more precise than `text` until the user types.
 */
export type FieldEntry = {text: string; amount: number | null};

export type FieldError =
  'required' | 'unreadable' | 'ambiguous' | RangeViolation;

export const BLANK_ENTRY: FieldEntry = {text: '', amount: null};

const FRACTION_DIGITS: Record<NumericInputType, number> = {
  money: 2,
  decimal: 4,
  integer: 0,
};

/** Returns `amount` as ungrouped text. Money has either 0 or 2 decimals. */
export function formatEntryText(
  amount: number,
  inputType: NumericInputType,
): string {
  const rounded = roundToDigits(amount, FRACTION_DIGITS[inputType]);
  return inputType === 'money' && !Number.isInteger(rounded)
    ? rounded.toFixed(FRACTION_DIGITS.money)
    : String(rounded);
}

export function createEntry(
  amount: number | undefined,
  inputType: NumericInputType,
): FieldEntry {
  return amount === undefined
    ? BLANK_ENTRY
    : {text: formatEntryText(amount, inputType), amount};
}

export function parseEntry(
  text: string,
  inputType: NumericInputType,
): FieldEntry {
  return {text, amount: parseNumericInput(text, inputType)};
}

/** Rewrites typed text such as "12.5M" as plain digits. `amount` is unchanged. */
export function normalizeEntry(
  entry: FieldEntry,
  inputType: NumericInputType,
): FieldEntry {
  const {amount} = entry;
  if (amount === null || parseNumericInput(entry.text, inputType) !== amount) {
    return entry;
  }
  return {...entry, text: formatEntryText(amount, inputType)};
}

export function isEntryBlank(entry: FieldEntry): boolean {
  return entry.text.trim() === '';
}

/** Returns why `entry`, which is not blank, has no amount. */
export function getParseError(
  entry: FieldEntry,
  inputType: NumericInputType,
): FieldError {
  return isAmbiguousNumber(entry.text, inputType) ? 'ambiguous' : 'unreadable';
}

/** A blank entry has no error. */
export function findEntryError(
  field: FieldDefinition,
  entry: FieldEntry,
): FieldError | null {
  if (isEntryBlank(entry)) {
    return null;
  }
  return entry.amount === null
    ? getParseError(entry, field.inputType)
    : findRangeViolation(field, entry.amount);
}
