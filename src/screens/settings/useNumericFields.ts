import {useCallback, useState} from 'react';
import {useSettings} from '../../contexts/SettingsContext';
import {
  createEntry,
  findEntryError,
  normalizeEntry,
  parseEntry,
  type FieldEntry,
} from '../../domain/fieldEntry';
import type {FieldDefinition} from '../../domain/inputFields';
import {describeFieldError} from '../../utils/fieldErrorMessages';

type Values<Key extends string> = Partial<Record<Key, number>>;

type NumericFieldsOptions<Key extends string> = {
  keys: readonly Key[];
  fields: Record<Key, FieldDefinition>;
  storedValues: Values<Key>;
  /** The value of a blank field, and of every field after a reset. */
  standardValues: Values<Key>;
};

/** The state of a settings form that holds only numbers. */
export function useNumericFields<Key extends string>({
  keys,
  fields,
  storedValues,
  standardValues,
}: NumericFieldsOptions<Key>) {
  const {currencySymbol} = useSettings();
  const initialValues: Values<Key> = {...standardValues, ...storedValues};

  function createEntries(values: Values<Key>) {
    return Object.fromEntries(
      keys.map(key => [key, createEntry(values[key], fields[key].inputType)]),
    ) as Record<Key, FieldEntry>;
  }

  const [entries, setEntries] = useState(() => createEntries(initialValues));

  const onChangeText = useCallback(
    (key: Key, text: string) =>
      setEntries(current => ({
        ...current,
        [key]: parseEntry(text, fields[key].inputType),
      })),
    [fields],
  );
  const onBlur = useCallback(
    (key: Key) =>
      setEntries(current => ({
        ...current,
        [key]: normalizeEntry(current[key], fields[key].inputType),
      })),
    [fields],
  );

  const getError = (key: Key) => findEntryError(fields[key], entries[key]);
  const getValue = (key: Key) => entries[key].amount ?? standardValues[key];
  const isValid = keys.every(key => getError(key) === null);
  const customKeys = keys.filter(key => getValue(key) !== standardValues[key]);

  function getFieldProps(key: Key) {
    const {label, unit, inputType} = fields[key];
    const error = getError(key);
    return {
      fieldKey: key,
      label,
      unit,
      inputType,
      entry: entries[key],
      currencySymbol,
      onChangeText,
      onBlur,
      placeholder: createEntry(standardValues[key], inputType).text,
      error: error
        ? describeFieldError(fields[key], error, currencySymbol)
        : undefined,
    };
  }

  return {
    /** The values that differ from `standardValues`. Null while any is invalid. */
    customValues: isValid
      ? (Object.fromEntries(
          customKeys.map(key => [key, getValue(key)]),
        ) as Values<Key>)
      : null,
    hasUnsavedChanges:
      !isValid || keys.some(key => getValue(key) !== initialValues[key]),
    getFieldProps,
    resetFields: () => setEntries(createEntries(standardValues)),
  };
}
