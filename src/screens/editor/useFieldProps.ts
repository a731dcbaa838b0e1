import {useCallback, useState} from 'react';
import {useSettings} from '../../contexts/SettingsContext';
import type {EstimableInputKey, InputKey} from '../../domain/deal';
import {getEntryBasis, getEntryField} from '../../domain/dealForm/entryBasis';
import {
  isEstimableKey,
  isInputEstimated,
  isInputRequired,
} from '../../domain/dealForm/formEvaluation';
import {
  confirmEstimate,
  createValueEntry,
  normalizeField,
  releaseEstimates,
  setFieldText,
} from '../../domain/dealForm/formUpdates';
import {isEntryBlank} from '../../domain/fieldEntry';
import {INPUT_FIELDS} from '../../domain/inputFields';
import {describeFieldError} from '../../utils/fieldErrorMessages';
import type {DealFormState} from './useDealForm';

const INPUT_HINTS: Partial<Record<InputKey, string>> = {
  amortYears: '0 for interest-only',
  rentPremiumMonthly: 'Average over all units',
  renovationYears: 'Until all units earn it',
};

const LIVE_ESTIMATE_HINTS: Record<EstimableInputKey, string> = {
  opexPerUnitYr: 'Estimate: 45% of income',
  exitCapPct: 'Estimate: cap rate + 0.50',
};

/** Returns the function that gives the `NumberField` props of an input. */
export function useFieldProps({
  form,
  setForm,
  evaluation,
  outdatedEstimateKeys,
  focusRequestKey,
  setFocusRequestKey,
}: DealFormState) {
  const {currencySymbol} = useSettings();
  // A blank required field shows its error only after it has lost focus.
  const [blurredKeys, setBlurredKeys] = useState<
    Partial<Record<InputKey, boolean>>
  >({});

  const onChangeText = useCallback(
    (key: InputKey, text: string) => {
      setForm(current => setFieldText(current, key, text));
      setBlurredKeys(current => ({...current, [key]: false}));
    },
    [setForm],
  );
  const onBlur = useCallback(
    (key: InputKey) => {
      setForm(current => normalizeField(current, key));
      setBlurredKeys(current => ({...current, [key]: true}));
      setFocusRequestKey(null);
    },
    [setForm, setFocusRequestKey],
  );
  const onConfirmEstimate = useCallback(
    (key: InputKey) => setForm(current => confirmEstimate(current, key)),
    [setForm],
  );

  const onUpdateEstimate = useCallback(
    () => setForm(releaseEstimates),
    [setForm],
  );

  function getErrorMessage(key: InputKey): string | undefined {
    const error = evaluation.errors[key];
    if (error === undefined || (error === 'required' && !blurredKeys[key])) {
      return undefined;
    }
    const basis = getEntryBasis(form, key);
    if (error === 'aboveMax' && basis === 'annualTotal') {
      return `${describeFieldError(INPUT_FIELDS[key], error, currencySymbol)} per unit`;
    }
    return describeFieldError(getEntryField(key, basis), error, currencySymbol);
  }

  function getEstimateProps(key: EstimableInputKey) {
    const estimateEntry = createValueEntry(form, key, evaluation.values);
    const isLive = isEntryBlank(form.entries[key]);
    const isOutdated = !isLive && outdatedEstimateKeys.includes(key);
    const fixedHint = isOutdated ? 'Estimate from earlier figures' : 'Estimate';
    return {
      isEstimate: true,
      hint: isLive ? LIVE_ESTIMATE_HINTS[key] : fixedHint,
      onUpdateEstimate: isOutdated ? onUpdateEstimate : undefined,
      placeholder: isLive ? estimateEntry?.text : undefined,
      onConfirmEstimate: estimateEntry ? onConfirmEstimate : undefined,
    };
  }

  return function getFieldProps(key: InputKey) {
    const basis = getEntryBasis(form, key);
    const {label, unit, inputType} = getEntryField(key, basis);
    return {
      fieldKey: key,
      label,
      unit,
      inputType,
      entry: form.entries[key],
      currencySymbol,
      onChangeText,
      onBlur,
      isRequired: isInputRequired(form, key),
      error: getErrorMessage(key),
      hint: basis === 'annualTotal' ? 'Total for all units' : INPUT_HINTS[key],
      placeholder: key === 'renovationYears' ? '1' : undefined,
      requestsFocus: key === focusRequestKey,
      ...(isEstimableKey(key) &&
        isInputEstimated(form, key) &&
        getEstimateProps(key)),
    };
  };
}
