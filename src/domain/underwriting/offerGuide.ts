import type {DealInputs, Targets} from '../deal';
import {INPUT_FIELDS} from '../inputFields';
import {roundDownToDigits} from '../rounding';
import {calculateLeveredIrrOutcome, getIrrStanding} from './irrOutcome';
import {calculateMaxLoanAmount, calculateSupportedLoan} from './lenderSizing';
import {calculateMaxOffer, type NoOfferReason} from './maxOffer';

const MIN_AMOUNT_ROUNDED_TO_THOUSANDS = 100_000;
const LTV_DIGITS = 1;
/**
 * A coarser LTV is tidier, but can leave the IRR short of the target. The finest
 * are for a target such as 12.75%, which lies on a rounding boundary.
 */
const TRIAL_LTV_DIGIT_COUNTS = [LTV_DIGITS, 2, 3, 4, 6, 9];

export type NoLoanReason = 'cashDeal' | 'noSupportedLoan';

type PriceGuide =
  | {
      ok: true;
      /** Rounded down for display. */
      price: number;
      /** Valid inputs with which the deal meets both targets as shown. */
      trialInputs: Pick<DealInputs, 'price' | 'ltvPct'>;
    }
  | {ok: false; reason: NoOfferReason};

type LoanGuide =
  | {
      ok: true;
      /** Rounded down for display. */
      amount: number;
      /** A valid LTV at which the lender DSCR meets its target. */
      trialInputs: Pick<DealInputs, 'ltvPct'>;
    }
  | {ok: false; reason: NoLoanReason};

function roundAmountDown(amount: number): number {
  const step = amount < MIN_AMOUNT_ROUNDED_TO_THOUSANDS ? 1 : 1000;
  return roundDownToDigits(amount / step, 0) * step;
}

/** The LTVs to try at `price`, tidiest first. None exceeds the supported loan. */
function listTrialLtvPcts(
  inputs: DealInputs,
  targets: Targets,
  price: number,
): number[] {
  const supportedLtvPct =
    (calculateSupportedLoan(inputs, targets.targetDscr) * 100) / price;
  return inputs.ltvPct <= supportedLtvPct
    ? [inputs.ltvPct]
    : TRIAL_LTV_DIGIT_COUNTS.map(digitCount =>
        roundDownToDigits(supportedLtvPct, digitCount),
      );
}

export function calculatePriceGuide(
  inputs: DealInputs,
  targets: Targets,
): PriceGuide {
  const offer = calculateMaxOffer(inputs, targets);
  if (!offer.ok) {
    return offer;
  }
  const price = roundAmountDown(offer.price);
  if (price === 0) {
    return {ok: false, reason: 'targetUnreachable'};
  }
  const trialPrice = Math.min(price, INPUT_FIELDS.price.max);
  const trialInputs = listTrialLtvPcts(inputs, targets, trialPrice)
    .map(ltvPct => ({price: trialPrice, ltvPct}))
    .find(candidate => {
      const outcome = calculateLeveredIrrOutcome({...inputs, ...candidate});
      return getIrrStanding(outcome, targets.targetIrrPct) === 'meetsTarget';
    });
  return trialInputs
    ? {ok: true, price, trialInputs}
    : {ok: false, reason: 'unreliableIrr'};
}

export function calculateLoanGuide(
  inputs: DealInputs,
  targets: Targets,
): LoanGuide {
  const maxLoanAmount = calculateMaxLoanAmount(inputs, targets.targetDscr);
  if (maxLoanAmount === null) {
    return {ok: false, reason: 'cashDeal'};
  }
  const amount = roundAmountDown(maxLoanAmount);
  if (amount === 0) {
    return {ok: false, reason: 'noSupportedLoan'};
  }
  const ltvPct = roundDownToDigits(
    (maxLoanAmount * 100) / inputs.price,
    LTV_DIGITS,
  );
  return {ok: true, amount, trialInputs: {ltvPct}};
}
