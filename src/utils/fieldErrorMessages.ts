import type {FieldError} from '../domain/fieldEntry';
import type {FieldDefinition, NumericInputType} from '../domain/inputFields';
import {describeRangeViolation} from './rangeMessages';

const READABLE_FORM_MESSAGES: Record<NumericInputType, string> = {
  money: 'Enter an amount like 1800, 1,800.50 or 4.125M',
  decimal: 'Enter a number like 5.25',
  integer: 'Enter a whole number like 30',
};

export function describeFieldError(
  field: FieldDefinition,
  error: FieldError,
  currencySymbol: string,
): string {
  switch (error) {
    case 'required':
      return 'Required';
    case 'unreadable':
      return READABLE_FORM_MESSAGES[field.inputType];
    case 'ambiguous':
      return `Thousands or decimals? ${READABLE_FORM_MESSAGES[field.inputType]}`;
    default:
      return describeRangeViolation(field, error, currencySymbol);
  }
}
