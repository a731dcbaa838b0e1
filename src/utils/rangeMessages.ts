import type {FieldDefinition, RangeViolation} from '../domain/inputFields';
import {
  formatCompactMoney,
  formatInputPercent,
  formatMoney,
  formatMultiple,
} from './formatters';

/** Years and counts have no unit here: the field's label supplies it. */
function formatBound(
  field: FieldDefinition,
  bound: number,
  currencySymbol: string,
): string {
  switch (field.inputType) {
    case 'money':
      return formatCompactMoney(bound, currencySymbol).replace('.00', '');
    case 'integer':
      return formatMoney(bound, '');
    case 'decimal':
      return field.unit === 'multiple'
        ? formatMultiple(bound)
        : formatInputPercent(bound);
  }
}

/** "Enter 90% or less". Short enough for a half-width field. */
export function describeRangeViolation(
  field: FieldDefinition,
  violation: RangeViolation,
  currencySymbol: string,
): string {
  switch (violation) {
    case 'belowMin': {
      const min = formatBound(field, field.min, currencySymbol);
      return field.isMinExclusive
        ? `Enter more than ${min}`
        : `Enter ${min} or more`;
    }
    case 'aboveMax':
      return `Enter ${formatBound(field, field.max, currencySymbol)} or less`;
    case 'notInteger':
      return 'Enter a whole number';
  }
}

/** "a number from 0% to 90%", to follow "must be". */
export function describeRange(
  field: FieldDefinition,
  currencySymbol: string,
): string {
  const noun = field.inputType === 'integer' ? 'a whole number' : 'a number';
  const min = formatBound(field, field.min, currencySymbol);
  const max = formatBound(field, field.max, currencySymbol);
  return field.isMinExclusive
    ? `${noun} above ${min} and up to ${max}`
    : `${noun} from ${min} to ${max}`;
}
