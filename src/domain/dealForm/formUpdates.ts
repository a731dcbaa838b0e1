import {ESTIMABLE_INPUT_KEYS, type DealInputs, type InputKey} from '../deal';
import {
  BLANK_ENTRY,
  isEntryBlank,
  normalizeEntry,
  parseEntry,
} from '../fieldEntry';
import {INPUT_KEYS, RENOVATION_INPUT_KEYS} from '../inputFields';
import type {DealForm, EntryBasis, FormEntry} from './dealForm';
import {
  BASIS_INPUT_KEYS,
  convertToEntry,
  getBasisFactor,
  getEntryBasis,
  getEntryField,
  type BasisGroup,
} from './entryBasis';
import {evaluateDealForm} from './formEvaluation';

function replaceEntry(
  form: DealForm,
  key: InputKey,
  entry: FormEntry,
): DealForm {
  return {...form, entries: {...form.entries, [key]: entry}};
}

function unmarkEstimate(form: DealForm, key: InputKey): DealForm {
  const fixedEstimateKeys = form.fixedEstimateKeys.filter(
    estimateKey => estimateKey !== key,
  );
  return {...form, fixedEstimateKeys};
}

function getInputType(form: DealForm, key: InputKey) {
  return getEntryField(key, getEntryBasis(form, key)).inputType;
}

/**
 * Returns the entry that shows `values[key]` in the form's basis, or null when
 * the value or the conversion is undefined.
 */
export function createValueEntry(
  form: DealForm,
  key: InputKey,
  values: Partial<DealInputs>,
): FormEntry | null {
  const value = values[key];
  const basis = getEntryBasis(form, key);
  const factor = getBasisFactor(key, basis, values);
  if (value === undefined || factor === null) {
    return null;
  }
  const entry = convertToEntry(key, basis, value, factor);
  return Number.isFinite(entry.amount) ? entry : null;
}

export function setFieldText(
  form: DealForm,
  key: InputKey,
  text: string,
): DealForm {
  const entry = parseEntry(text, getInputType(form, key));
  return unmarkEstimate(replaceEntry(form, key, entry), key);
}

export function normalizeField(form: DealForm, key: InputKey): DealForm {
  const entry = normalizeEntry(form.entries[key], getInputType(form, key));
  return replaceEntry(form, key, entry);
}

/**
 * Formats the field that had focus when `form` was stored. A detached draft
 * becomes a new deal.
 */
export function resumeDraftForm(form: DealForm, isDetached: boolean): DealForm {
  return INPUT_KEYS.reduce(
    normalizeField,
    isDetached ? {...form, dealId: null, dealUpdatedAt: null} : form,
  );
}

/** Replaces the fields of `inputs`, as if the user had typed them. */
export function setInputValues(
  form: DealForm,
  inputs: Partial<DealInputs>,
): DealForm {
  const values = {...evaluateDealForm(form).values, ...inputs};
  return INPUT_KEYS.filter(key => key in inputs).reduce((nextForm, key) => {
    const entry = createValueEntry(form, key, values);
    return entry
      ? unmarkEstimate(replaceEntry(nextForm, key, entry), key)
      : nextForm;
  }, form);
}

/** Makes the estimate of `key` the user's own value. */
export function confirmEstimate(form: DealForm, key: InputKey): DealForm {
  return setInputValues(form, {[key]: evaluateDealForm(form).values[key]});
}

/** Stops each estimate from following the other fields. It stays marked. */
export function fixEstimates(form: DealForm): DealForm {
  return ESTIMABLE_INPUT_KEYS.filter(key =>
    isEntryBlank(form.entries[key]),
  ).reduce(
    (nextForm, key) => ({
      ...confirmEstimate(nextForm, key),
      fixedEstimateKeys: [...nextForm.fixedEstimateKeys, key],
    }),
    form,
  );
}

/** Makes each fixed estimate follow the other fields again. */
export function releaseEstimates(form: DealForm): DealForm {
  return form.fixedEstimateKeys.reduce(
    (nextForm, key) => setFieldText(nextForm, key, ''),
    form,
  );
}

/**
 * Shows a group's amounts in another basis without changing their values.
 * Returns null when an amount cannot be converted, because it is invalid or the
 * units or the income are missing.
 */
export function switchBasis(
  form: DealForm,
  group: BasisGroup,
  basis: EntryBasis,
): DealForm | null {
  const {values} = evaluateDealForm(form);
  let nextForm: DealForm = {...form, [group]: basis};
  for (const key of BASIS_INPUT_KEYS[group]) {
    const entry = form.entries[key];
    if (isEntryBlank(entry)) {
      continue;
    }
    const convertedEntry = createValueEntry(nextForm, key, values);
    // 0 is the same in every basis, so it needs no conversion.
    if (convertedEntry === null && entry.amount !== 0) {
      return null;
    }
    nextForm = replaceEntry(nextForm, key, convertedEntry ?? entry);
  }
  return nextForm;
}

export function toggleRenovation(form: DealForm): DealForm {
  return RENOVATION_INPUT_KEYS.reduce(
    (nextForm, key) => replaceEntry(nextForm, key, BLANK_ENTRY),
    {...form, showsRenovation: !form.showsRenovation},
  );
}
