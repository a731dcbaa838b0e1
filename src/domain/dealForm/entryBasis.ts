import type {DealInputs, InputKey} from '../deal';
import {formatEntryText} from '../fieldEntry';
import {INPUT_FIELDS, type FieldDefinition} from '../inputFields';
import {roundToDigits} from '../rounding';
import {calculateInPlaceEgiPerUnit} from '../underwriting/estimates';
import type {DealForm, EntryBasis, FormEntry} from './dealForm';

export type BasisGroup = 'incomeBasis' | 'expenseBasis';

export const MAX_PERCENT_OF_INCOME = 100;

/** The inputs that each basis selector applies to. */
export const BASIS_INPUT_KEYS: Record<BasisGroup, readonly InputKey[]> = {
  incomeBasis: ['avgMonthlyRent', 'otherIncomeMonthly'],
  expenseBasis: ['opexPerUnitYr'],
};

export function getEntryBasis(form: DealForm, key: InputKey): EntryBasis {
  if (BASIS_INPUT_KEYS.incomeBasis.includes(key)) {
    return form.incomeBasis;
  }
  return BASIS_INPUT_KEYS.expenseBasis.includes(key)
    ? form.expenseBasis
    : 'perUnit';
}

/** Returns the field as typed in `basis`. The range of an annual total applies per unit. */
export function getEntryField(
  key: InputKey,
  basis: EntryBasis,
): FieldDefinition {
  const field = INPUT_FIELDS[key];
  switch (basis) {
    case 'perUnit':
      return field;
    case 'annualTotal':
      return {...field, unit: 'moneyPerYear'};
    case 'percentOfIncome':
      return {
        ...field,
        unit: 'percent',
        inputType: 'decimal',
        max: MAX_PERCENT_OF_INCOME,
      };
  }
}

/**
 * Returns the amount in `basis` that equals a per-unit value of 1, or null when
 * `values` lacks an input that the conversion needs. It is infinite for a
 * percentage of no income.
 */
export function getBasisFactor(
  key: InputKey,
  basis: EntryBasis,
  values: Partial<DealInputs>,
): number | null {
  if (basis === 'perUnit') {
    return 1;
  }
  if (basis === 'annualTotal') {
    const periodCount = INPUT_FIELDS[key].unit === 'moneyPerUnitMonth' ? 12 : 1;
    return values.units === undefined ? null : values.units * periodCount;
  }
  const income = pickIncomeInputs(values);
  return income && 100 / calculateInPlaceEgiPerUnit(income);
}

export function pickIncomeInputs(values: Partial<DealInputs>) {
  const {avgMonthlyRent, otherIncomeMonthly, vacancyPct} = values;
  return avgMonthlyRent === undefined ||
    otherIncomeMonthly === undefined ||
    vacancyPct === undefined
    ? null
    : {avgMonthlyRent, otherIncomeMonthly, vacancyPct};
}

/** Returns the entry that shows the per-unit `value` in `basis`. */
export function convertToEntry(
  key: InputKey,
  basis: EntryBasis,
  value: number,
  factor: number,
): FormEntry {
  const amount = value === 0 ? 0 : value * factor;
  const displayedAmount =
    basis === 'percentOfIncome' ? roundToDigits(amount, 2) : amount;
  const {inputType} = getEntryField(key, basis);
  return {
    text: formatEntryText(displayedAmount, inputType),
    amount,
    sourceValue: value,
  };
}

/**
 * Returns the per-unit value of `amount`. While `factor` is the one that
 * derived `amount`, that is exactly `sourceValue`, with no rounding error.
 */
export function convertToValue(
  amount: number,
  factor: number,
  sourceValue?: number,
): number {
  return sourceValue !== undefined && sourceValue * factor === amount
    ? sourceValue
    : amount / factor;
}
