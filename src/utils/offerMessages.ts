import type {DealInputs} from '../domain/deal';
import {INPUT_FIELDS} from '../domain/inputFields';
import type {DealAnalysis} from '../domain/underwriting/dealAnalysis';
import type {NoOfferReason} from '../domain/underwriting/maxOffer';
import {
  calculateLoanGuide,
  calculatePriceGuide,
  type NoLoanReason,
} from '../domain/underwriting/offerGuide';
import {calculateRatio} from '../domain/underwriting/ratio';
import {
  EMPTY_FIGURE,
  formatCompactMoney,
  formatInputPercent,
  formatMoney,
  formatMultiple,
  formatPercent,
} from './formatters';

/** One figure of the offer guide. */
export type OfferGuideEntry = {
  label: string;
  value: string;
  /** The lines under the value; for an undefined figure, its reason. */
  details: string[];
  /** The inputs for "Try price" or "Try loan"; null for an undefined figure. */
  trialInputs: Partial<DealInputs> | null;
};

const REASON_MESSAGES: Record<NoOfferReason | NoLoanReason, string> = {
  cashDeal: 'This deal has no loan. Enter an LTV to size one.',
  noSupportedLoan: 'The income does not support a loan.',
  targetUnreachable: 'No price reaches your target with these assumptions.',
  unreliableIrr:
    'The deal needs cash late in the hold, so no single price gives your target.',
};

function buildUndefinedEntry(
  label: string,
  reason: NoOfferReason | NoLoanReason,
): OfferGuideEntry {
  const details = [REASON_MESSAGES[reason]];
  return {label, value: EMPTY_FIGURE, details, trialInputs: null};
}

function describePriceDifference(offerPrice: number, price: number): string {
  const difference = formatPercent(
    calculateRatio(Math.abs(offerPrice - price), price),
  );
  if (difference === formatPercent(0)) {
    return 'About this price';
  }
  return `${difference} ${offerPrice > price ? 'above' : 'below'} this price`;
}

export function describePriceGuide(
  {inputs, targets}: DealAnalysis,
  currencySymbol: string,
): OfferGuideEntry {
  const target = formatInputPercent(targets.targetIrrPct);
  // Eight, eleven and eighteen start with a vowel sound.
  const article = /^(8|11|18)\b/.test(target) ? 'an' : 'a';
  const label = `Most you can pay for ${article} ${target} IRR`;
  const guide = calculatePriceGuide(inputs, targets);
  if (!guide.ok) {
    return buildUndefinedEntry(label, guide.reason);
  }
  const {price, trialInputs} = guide;
  const pricePerUnit = formatMoney(price / inputs.units, currencySymbol);
  const details = [
    `${describePriceDifference(price, inputs.price)} · ${pricePerUnit} per unit`,
  ];
  if (trialInputs.ltvPct < inputs.ltvPct) {
    details.push(
      `With the loan cut to ${formatInputPercent(trialInputs.ltvPct)} LTV`,
    );
  }
  const value = formatMoney(price, currencySymbol);
  return {label, value, details, trialInputs};
}

export function describeLoanGuide(
  {inputs, targets, results}: DealAnalysis,
  currencySymbol: string,
): OfferGuideEntry {
  const label = `Loan the income supports at ${formatMultiple(targets.targetDscr)}`;
  const guide = calculateLoanGuide(inputs, targets);
  if (!guide.ok) {
    return buildUndefinedEntry(label, guide.reason);
  }
  const {amount, trialInputs} = guide;
  const ltv = formatInputPercent(trialInputs.ltvPct);
  const isAtMaxLtv = trialInputs.ltvPct === INPUT_FIELDS.ltvPct.max;
  const enteredLoan = formatCompactMoney(results.loanAmount, currencySymbol);
  const details = [
    `${isAtMaxLtv ? 'Capped at ' : ''}${ltv} LTV · you entered ${enteredLoan}`,
  ];
  const value = formatMoney(amount, currencySymbol);
  return {label, value, details, trialInputs};
}
