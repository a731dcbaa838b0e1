import type {DealInputs} from '../deal';
import {projectDeal, sumAmounts} from './cashFlows';
import {calculateEquityIrr, type DealResults} from './dealResults';
import {isBelowAsDisplayed, PERCENT_DIGITS} from './precision';

export type NullIrrCause = 'equityNotRecovered' | 'aboveRange' | 'noEquity';

/** An IRR, or the cause of its absence. */
export type IrrOutcome =
  {irr: number; nullCause: null} | {irr: null; nullCause: NullIrrCause};

export type IrrStanding = 'meetsTarget' | 'belowTarget' | 'loss';

/** `irr` is the IRR of `cashFlows`, whose first flow is the investment. */
function buildIrrOutcome(
  irr: number | null,
  cashFlows: readonly number[],
  equity: number,
): IrrOutcome {
  if (irr !== null) {
    return {irr, nullCause: null};
  }
  if (equity <= 0) {
    return {irr, nullCause: 'noEquity'};
  }
  // With a profit, NPV is positive at 0% and negative at a high enough rate, so
  // a root exists above the solver's range.
  const hasProfit = sumAmounts(cashFlows) > 0;
  return {irr, nullCause: hasProfit ? 'aboveRange' : 'equityNotRecovered'};
}

export function calculateIrrOutcome(
  leveredCashFlows: readonly number[],
): IrrOutcome {
  return buildIrrOutcome(
    calculateEquityIrr(leveredCashFlows),
    leveredCashFlows,
    -leveredCashFlows[0],
  );
}

/** As cheap as `calculateLeveredIrr`, and tells a loss from an IRR above 1000%. */
export function calculateLeveredIrrOutcome(inputs: DealInputs): IrrOutcome {
  return calculateIrrOutcome(projectDeal(inputs).leveredCashFlows);
}

export function getLeveredIrrOutcome(results: DealResults): IrrOutcome {
  const {leveredIrr, leveredCashFlows, equity} = results;
  return buildIrrOutcome(leveredIrr, leveredCashFlows, equity);
}

export function getUnleveredIrrOutcome(results: DealResults): IrrOutcome {
  const {unleveredIrr, unleveredCashFlows, equity} = results;
  return buildIrrOutcome(unleveredIrr, unleveredCashFlows, equity);
}

/** Compares at the precision shown, so that 11.96% meets a 12% target. */
export function getIrrStanding(
  {irr, nullCause}: IrrOutcome,
  targetIrrPct: number,
): IrrStanding {
  if (irr === null) {
    return nullCause === 'aboveRange' ? 'meetsTarget' : 'loss';
  }
  if (isBelowAsDisplayed(irr * 100, 0, PERCENT_DIGITS)) {
    return 'loss';
  }
  return isBelowAsDisplayed(irr * 100, targetIrrPct, PERCENT_DIGITS)
    ? 'belowTarget'
    : 'meetsTarget';
}
