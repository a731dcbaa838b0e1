import type {DealAnalysis} from '../domain/underwriting/dealAnalysis';
import {findWarnings, type DealWarning} from '../domain/underwriting/warnings';
import {
  formatCapRate,
  formatCompactMoney,
  formatInputValue,
  formatMultiple,
} from './formatters';

type WarningMessage = {title: string; sentence: string};

/** "Year 5", "Years 1 and 2", "Years 1–3, 7 and 9". `years` must ascend. */
function formatYearList(years: readonly number[]): string {
  const runs: number[][] = [];
  years.forEach((year, index) => {
    if (years[index - 1] === year - 1) {
      runs[runs.length - 1].push(year);
    } else {
      runs.push([year]);
    }
  });
  const parts = runs.flatMap(run =>
    run.length > 2 ? `${run[0]}–${run[run.length - 1]}` : run.map(String),
  );
  const leadingParts = parts.slice(0, -1).join(', ');
  const list = [leadingParts, parts[parts.length - 1]]
    .filter(Boolean)
    .join(' and ');
  return `${years.length === 1 ? 'Year' : 'Years'} ${list}`;
}

function describeWarning(
  warning: DealWarning,
  currencySymbol: string,
): WarningMessage {
  const formatAmount = (amount: number) =>
    formatCompactMoney(amount, currencySymbol);
  switch (warning.kind) {
    case 'nonPositiveExitNoi':
      return {
        title: 'No income to sell on',
        sentence: `Year ${warning.year} NOI is ${formatAmount(warning.exitNoi)}, so the exit cap gives no meaningful sale price.`,
      };
    case 'saleBelowLoan':
      return {
        title: 'Sale does not repay the loan',
        sentence: `The sale leaves ${warning.shortfall < warning.loanPayoff ? formatAmount(warning.shortfall) : 'all'} of the ${formatAmount(warning.loanPayoff)} loan unpaid, which makes the IRR unreliable.`,
      };
    case 'additionalEquity':
      return {
        title: 'Needs more cash after closing',
        sentence: `You would put in another ${formatAmount(warning.amount)} in ${formatYearList(warning.years)}.`,
      };
    case 'lowLenderDscr':
      return {
        title: 'Loan is too large for the income',
        sentence: `Lender DSCR is ${formatMultiple(warning.dscr)}, under your ${formatMultiple(warning.targetDscr)} minimum.`,
      };
    case 'lowAnnualDscr':
      return {
        title: 'Debt coverage gets thin',
        sentence: `DSCR is ${formatMultiple(warning.dscr)} in Year ${warning.year}, under your ${formatMultiple(warning.targetDscr)} minimum.`,
      };
    case 'negativeLeverage':
      return {
        title: 'Negative leverage',
        sentence: `Debt costs ${formatCapRate(warning.debtCost)} a year; the property yields ${formatCapRate(warning.goingInCapRate)}.`,
      };
    case 'exitCapCompression':
      return {
        title: 'Exit cap is below the going-in cap',
        sentence: `You buy at ${formatCapRate(warning.goingInCapRate)} and sell at ${formatCapRate(warning.exitCapRate)}, so the return counts on a stronger market.`,
      };
    case 'unfundedRenovation':
      return {
        title: 'Renovation has no budget',
        sentence: `Rents rise by ${formatInputValue('rentPremiumMonthly', warning.rentPremiumMonthly, currencySymbol)} a month, with no capex budget to pay for the work.`,
      };
  }
}

/** Most severe first. Titles are unique within the list. */
export function buildWarningMessages(
  analysis: DealAnalysis,
  currencySymbol: string,
): WarningMessage[] {
  return findWarnings(analysis).map(warning =>
    describeWarning(warning, currencySymbol),
  );
}
