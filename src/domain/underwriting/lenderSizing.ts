import type {DealInputs} from '../deal';
import {INPUT_FIELDS} from '../inputFields';
import {calculateLoanConstant} from './loan';
import {calculateCapexReserve, calculateInPlaceNoi} from './operations';
import {calculateRatio} from './ratio';

export function hasLoan(inputs: DealInputs): boolean {
  return inputs.ltvPct > 0;
}

/** A lender counts no rent that is not yet earned, and deducts the reserve. */
function calculateLenderIncome(inputs: DealInputs): number {
  return calculateInPlaceNoi(inputs) - calculateCapexReserve(inputs);
}

/** (In-place NOI − reserve) ÷ (loan × loan constant). Null without a loan. */
export function calculateLenderDscr(
  inputs: DealInputs,
  loanAmount: number,
): number | null {
  return calculateRatio(
    calculateLenderIncome(inputs),
    loanAmount * calculateLoanConstant(inputs),
  );
}

/** The loan at which the lender DSCR is `targetDscr`, at any price. */
export function calculateSupportedLoan(
  inputs: DealInputs,
  targetDscr: number,
): number {
  const annualPayment = calculateLenderIncome(inputs) / targetDscr;
  return Math.max(0, annualPayment / calculateLoanConstant(inputs));
}

/** The supported loan, up to the maximum LTV. Null for a cash deal. */
export function calculateMaxLoanAmount(
  inputs: DealInputs,
  targetDscr: number,
): number | null {
  if (!hasLoan(inputs)) {
    return null;
  }
  return Math.min(
    calculateSupportedLoan(inputs, targetDscr),
    (inputs.price * INPUT_FIELDS.ltvPct.max) / 100,
  );
}
