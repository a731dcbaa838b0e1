import type {DealInputs, Targets} from '../deal';
import {projectDeal} from './cashFlows';
import {calculateLeveredIrr} from './dealResults';
import {calculateNpv} from './irr';
import {calculateSupportedLoan, hasLoan} from './lenderSizing';

const TARGET_IRR_TOLERANCE = 1e-4;

export type NoOfferReason =
  'noSupportedLoan' | 'targetUnreachable' | 'unreliableIrr';

type MaxOffer =
  | {ok: true; price: number; ltvPct: number}
  | {ok: false; reason: NoOfferReason};

/**
 * The price at which levered NPV at the target IRR is 0, when the loan is the
 * smaller of LTV × price and the supported loan.
 */
export function calculateMaxOffer(
  inputs: DealInputs,
  targets: Targets,
): MaxOffer {
  const targetIrr = targets.targetIrrPct / 100;
  const supportedLoan = calculateSupportedLoan(inputs, targets.targetDscr);
  if (hasLoan(inputs) && supportedLoan === 0) {
    return {ok: false, reason: 'noSupportedLoan'};
  }

  // At the deal's LTV, NPV is linear in price. The second point has the
  // magnitude of the first NPV, so that their difference keeps its precision.
  const calculateNpvAtPrice = (price: number) =>
    calculateNpv(projectDeal({...inputs, price}).leveredCashFlows, targetIrr);
  const intercept = calculateNpvAtPrice(0);
  const slope = (calculateNpvAtPrice(intercept) - intercept) / intercept;
  if (!(intercept > 0 && slope < 0)) {
    return {ok: false, reason: 'targetUnreachable'};
  }

  let price = -intercept / slope;
  let {ltvPct} = inputs;
  if ((price * ltvPct) / 100 > supportedLoan) {
    // Above `limitPrice` the loan is fixed, so each extra unit of price costs
    // that unit and its closing costs in equity.
    const limitPrice = (supportedLoan * 100) / ltvPct;
    const npvAtLimit = intercept + slope * limitPrice;
    price = limitPrice + npvAtLimit / (1 + inputs.closingCostPct / 100);
    ltvPct = (supportedLoan * 100) / price;
  }

  // The target is a root at this price, but another root may be nearer 0.
  const irr = calculateLeveredIrr({...inputs, price, ltvPct});
  return irr !== null && Math.abs(irr - targetIrr) <= TARGET_IRR_TOLERANCE
    ? {ok: true, price, ltvPct}
    : {ok: false, reason: 'unreliableIrr'};
}
