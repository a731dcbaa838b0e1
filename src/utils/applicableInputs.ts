import type {DealInputs, InputKey} from '../domain/deal';
import {RENOVATION_INPUT_KEYS} from '../domain/inputFields';
import {LOAN_TERM_KEYS} from '../domain/underwriting/comps';
import {hasLoan} from '../domain/underwriting/lenderSizing';
import {
  getRenovationYears,
  hasRenovationPremium,
} from '../domain/underwriting/operations';

/**
 * The value that the calculation uses for `key`, or null when it uses none:
 * loan terms without a loan, and renovation inputs without a premium.
 */
export function getApplicableInput(
  inputs: DealInputs,
  key: InputKey,
): number | null {
  if (LOAN_TERM_KEYS.includes(key) && !hasLoan(inputs)) {
    return null;
  }
  if (RENOVATION_INPUT_KEYS.includes(key) && !hasRenovationPremium(inputs)) {
    return null;
  }
  if (key === 'ioYears' && inputs.amortYears === 0) {
    return null;
  }
  return key === 'renovationYears'
    ? getRenovationYears(inputs)
    : (inputs[key] ?? null);
}
