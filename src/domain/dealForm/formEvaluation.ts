import {
  ESTIMABLE_INPUT_KEYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type DealContent,
  type DealInputs,
  type EstimableInputKey,
  type InputKey,
} from '../deal';
import {countCodePoints, resolveDealName} from '../dealName';
import {getParseError, isEntryBlank, type FieldError} from '../fieldEntry';
import {
  findRangeViolation,
  INPUT_FIELDS,
  INPUT_KEYS,
  RENOVATION_INPUT_KEYS,
} from '../inputFields';
import {calculateDealResults} from '../underwriting/dealResults';
import {
  estimateExitCapPct,
  estimateOpexPerUnitYr,
} from '../underwriting/estimates';
import type {DealForm} from './dealForm';
import {
  convertToValue,
  getBasisFactor,
  getEntryBasis,
  getEntryField,
  MAX_PERCENT_OF_INCOME,
  pickIncomeInputs,
} from './entryBasis';

export type FormEvaluation = {
  /** The valid inputs, per unit, estimates included. */
  values: Partial<DealInputs>;
  errors: Partial<Record<InputKey, FieldError>>;
  isNameTooLong: boolean;
  areNotesTooLong: boolean;
  /** Null while the form is invalid. */
  content: DealContent | null;
};

const REQUIRED_INPUT_KEYS: readonly InputKey[] = [
  'price',
  'units',
  'avgMonthlyRent',
  'holdYears',
];

export function isInputRequired(form: DealForm, key: InputKey): boolean {
  return key === 'ratePct'
    ? (form.entries.ltvPct.amount ?? 0) > 0
    : REQUIRED_INPUT_KEYS.includes(key);
}

export function isEstimableKey(key: InputKey): key is EstimableInputKey {
  return ESTIMABLE_INPUT_KEYS.some(estimableKey => estimableKey === key);
}

export function isInputEstimated(form: DealForm, key: InputKey): boolean {
  return (
    isEstimableKey(key) &&
    (isEntryBlank(form.entries[key]) || form.fixedEstimateKeys.includes(key))
  );
}

function estimateInput(
  key: EstimableInputKey,
  values: Partial<DealInputs>,
): number | undefined {
  const income = pickIncomeInputs(values);
  if (income === null) {
    return undefined;
  }
  if (key === 'opexPerUnitYr') {
    return estimateOpexPerUnitYr(income);
  }
  const {price, units, opexPerUnitYr} = values;
  return price === undefined ||
    units === undefined ||
    opexPerUnitYr === undefined
    ? undefined
    : estimateExitCapPct({...income, price, units, opexPerUnitYr});
}

/** An input has neither a value nor an error while an earlier input is missing. */
function evaluateInput(
  form: DealForm,
  key: InputKey,
  earlierValues: Partial<DealInputs>,
): {value?: number; error?: FieldError} {
  const entry = form.entries[key];
  if (isEntryBlank(entry)) {
    if (isInputRequired(form, key)) {
      return {error: 'required'};
    }
    if (isEstimableKey(key)) {
      return {value: estimateInput(key, earlierValues)};
    }
    return RENOVATION_INPUT_KEYS.includes(key) ? {} : {value: 0};
  }
  const basis = getEntryBasis(form, key);
  if (entry.amount === null) {
    return {error: getParseError(entry, getEntryField(key, basis).inputType)};
  }
  // A basis switch can derive a larger percentage, and must change no result.
  const isTyped = entry.sourceValue === undefined;
  if (
    basis === 'percentOfIncome' &&
    isTyped &&
    entry.amount > MAX_PERCENT_OF_INCOME
  ) {
    return {error: 'aboveMax'};
  }
  const factor = getBasisFactor(key, basis, earlierValues);
  if (factor === null) {
    return {};
  }
  const value = convertToValue(entry.amount, factor, entry.sourceValue);
  const violation = findRangeViolation(INPUT_FIELDS[key], value);
  return violation ? {error: violation} : {value};
}

function buildContent(form: DealForm, inputs: DealInputs): DealContent {
  const notes = form.notes.trim();
  const estimatedInputs = ESTIMABLE_INPUT_KEYS.filter(key =>
    isInputEstimated(form, key),
  );
  return {
    name: resolveDealName(form.name, inputs.units),
    inputs,
    ...(notes !== '' && {notes}),
    ...(estimatedInputs.length > 0 && {estimatedInputs}),
  };
}

export function evaluateDealForm(form: DealForm): FormEvaluation {
  const values: Partial<DealInputs> = {};
  const errors: FormEvaluation['errors'] = {};
  // Each basis and estimate depends only on inputs that precede it in INPUT_KEYS.
  for (const key of INPUT_KEYS) {
    const {value, error} = evaluateInput(form, key, values);
    if (error !== undefined) {
      errors[key] = error;
    } else if (value !== undefined) {
      values[key] = value;
    }
  }
  const isNameTooLong = countCodePoints(form.name.trim()) > MAX_NAME_LENGTH;
  const areNotesTooLong = countCodePoints(form.notes.trim()) > MAX_NOTES_LENGTH;
  const isValid =
    Object.keys(errors).length === 0 && !isNameTooLong && !areNotesTooLong;
  return {
    values,
    errors,
    isNameTooLong,
    areNotesTooLong,
    content: isValid ? buildContent(form, values as DealInputs) : null,
  };
}

/** True when LTV is the only invalid input, and its loan covers all uses. */
export function lacksPositiveEquity(
  form: DealForm,
  {values, errors}: FormEvaluation,
): boolean {
  const ltvPct = form.entries.ltvPct.amount;
  return (
    ltvPct !== null &&
    errors.ltvPct === 'aboveMax' &&
    Object.keys(errors).length === 1 &&
    calculateDealResults({...(values as DealInputs), ltvPct}).equity <= 0
  );
}

/** Returns text that is equal for two forms exactly when they hold the same input. */
export function getFormSignature(
  form: DealForm,
  {values}: FormEvaluation,
): string {
  return JSON.stringify([
    form.name.trim(),
    form.notes.trim(),
    INPUT_KEYS.map(key => [
      values[key] ?? form.entries[key].text.trim(),
      isInputEstimated(form, key),
    ]),
  ]);
}
