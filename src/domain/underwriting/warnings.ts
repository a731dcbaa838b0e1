import {roundToDigits} from '../rounding';
import type {DealAnalysis} from './dealAnalysis';
import {hasRenovationPremium} from './operations';
import {
  CAP_RATE_DIGITS,
  isBelowAsDisplayed,
  MULTIPLE_DIGITS,
} from './precision';
import {calculateRatio} from './ratio';

/** Rates are fractions. */
export type DealWarning =
  | {kind: 'nonPositiveExitNoi'; year: number; exitNoi: number}
  | {kind: 'saleBelowLoan'; shortfall: number; loanPayoff: number}
  | {kind: 'additionalEquity'; years: number[]; amount: number}
  | {kind: 'lowLenderDscr'; dscr: number; targetDscr: number}
  | {kind: 'lowAnnualDscr'; dscr: number; targetDscr: number; year: number}
  | {kind: 'negativeLeverage'; debtCost: number; goingInCapRate: number}
  | {kind: 'exitCapCompression'; exitCapRate: number; goingInCapRate: number}
  | {kind: 'unfundedRenovation'; rentPremiumMonthly: number};

type WarningCheck = (analysis: DealAnalysis) => DealWarning | null;

function isPositiveAsDisplayed(amount: number): boolean {
  return roundToDigits(amount, 0) > 0;
}

function isRateBelowAsDisplayed(rate: number, threshold: number): boolean {
  return isBelowAsDisplayed(rate * 100, threshold * 100, CAP_RATE_DIGITS);
}

const checkExitNoi: WarningCheck = ({inputs, results: {exitNoi}}) =>
  exitNoi <= 0
    ? {kind: 'nonPositiveExitNoi', year: inputs.holdYears + 1, exitNoi}
    : null;

const checkLoanPayoff: WarningCheck = ({results}) => {
  const {loanPayoff} = results;
  const shortfall = Math.min(-results.netSaleProceeds, loanPayoff);
  return isPositiveAsDisplayed(shortfall)
    ? {kind: 'saleBelowLoan', shortfall, loanPayoff}
    : null;
};

const checkAdditionalEquity: WarningCheck = ({results, metrics}) => {
  const amount = metrics.additionalEquity;
  const years = results.years
    .map(row => row.year)
    .filter(year => results.leveredCashFlows[year] < 0);
  return isPositiveAsDisplayed(amount)
    ? {kind: 'additionalEquity', years, amount}
    : null;
};

const checkDscr: WarningCheck = ({metrics, targets: {targetDscr}}) => {
  const {lenderDscr, lowestDscr, lowestDscrYear: year} = metrics;
  const isLow = (dscr: number) =>
    isBelowAsDisplayed(dscr, targetDscr, MULTIPLE_DIGITS);
  if (lenderDscr !== null && isLow(lenderDscr)) {
    return {kind: 'lowLenderDscr', dscr: lenderDscr, targetDscr};
  }
  return lowestDscr !== null && year !== null && isLow(lowestDscr)
    ? {kind: 'lowAnnualDscr', dscr: lowestDscr, targetDscr, year}
    : null;
};

const checkLeverage: WarningCheck = ({results, metrics: {goingInCapRate}}) => {
  const [firstYear] = results.years;
  const debtCost = calculateRatio(firstYear.debtService, results.loanAmount);
  return debtCost !== null &&
    goingInCapRate !== null &&
    isRateBelowAsDisplayed(goingInCapRate, debtCost)
    ? {kind: 'negativeLeverage', debtCost, goingInCapRate}
    : null;
};

const checkExitCap: WarningCheck = ({inputs, metrics: {goingInCapRate}}) => {
  const exitCapRate = inputs.exitCapPct / 100;
  return goingInCapRate !== null &&
    isRateBelowAsDisplayed(exitCapRate, goingInCapRate)
    ? {kind: 'exitCapCompression', exitCapRate, goingInCapRate}
    : null;
};

const checkRenovationBudget: WarningCheck = ({inputs}) => {
  const {rentPremiumMonthly = 0, capexBudget} = inputs;
  return hasRenovationPremium(inputs) && capexBudget === 0
    ? {kind: 'unfundedRenovation', rentPremiumMonthly}
    : null;
};

const CHECKS_BY_SEVERITY = [
  checkExitNoi,
  checkLoanPayoff,
  checkAdditionalEquity,
  checkDscr,
  checkLeverage,
  checkExitCap,
  checkRenovationBudget,
];

/** Most severe first. */
export function findWarnings(analysis: DealAnalysis): DealWarning[] {
  return CHECKS_BY_SEVERITY.flatMap(check => check(analysis) ?? []);
}
