import type {DealInputs} from '../domain/deal';
import {countCompExclusions} from '../domain/underwriting/comps';
import {formatCount} from './formatters';

/** One sentence for each mean that leaves comps out; empty when none does. */
export function describeCompExclusions(
  inputsList: readonly DealInputs[],
): string[] {
  const {cashDealCount, interestOnlyCount} = countCompExclusions(inputsList);
  const sentences: string[] = [];
  if (cashDealCount > 0) {
    sentences.push(
      cashDealCount === inputsList.length
        ? 'None of these deals has a loan, so loan terms are not averaged.'
        : `Loan terms leave out ${formatCount(cashDealCount, 'deal')} with no loan.`,
    );
  }
  if (interestOnlyCount > 0) {
    sentences.push(
      `Amortization leaves out ${formatCount(interestOnlyCount, 'interest-only loan')}.`,
    );
  }
  return sentences;
}
