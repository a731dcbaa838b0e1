import {roundToDigits} from '../domain/rounding';
import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {PERCENT_DIGITS} from '../domain/underwriting/precision';
import {
  calculateDisplayedAmounts,
  type DisplayedAmounts,
} from './displayedAmounts';

/** `amount` is in whole currency units. A deduction is negative. */
export type StatementRow = {label: string; amount: number; isTotal: boolean};

/** `amounts[0]` is Year 1. */
export type WaterfallRow = {label: string; amounts: number[]; isTotal: boolean};

export type CapitalLayer = {
  label: string;
  amount: number;
  /** A fraction, rounded so that the two shares add to 100% as shown. */
  share: number;
};

type CapitalStack = {
  total: number;
  debt: CapitalLayer;
  equity: CapitalLayer;
};

type DisplayedYear = DisplayedAmounts['years'][number];

const DEBT_LABEL = 'Senior debt';
const EQUITY_LABEL = 'Equity';

function buildLine(label: string, amount: number): StatementRow {
  return {label, amount, isTotal: false};
}

function buildDeduction(label: string, amount: number): StatementRow {
  // `0 - 0` is 0, whereas `-0` is a negative zero.
  return buildLine(label, 0 - amount);
}

function buildTotal(label: string, amount: number): StatementRow {
  return {label, amount, isTotal: true};
}

/** `year` is from 1 to the hold period. */
export function buildOperatingSummary(
  figures: DealFigures,
  year: number,
): StatementRow[] {
  const row = calculateDisplayedAmounts(figures).years[year - 1];
  return [
    buildLine('Gross potential rent (GPR)', row.gpr),
    buildLine('Other income', row.otherIncome),
    buildDeduction('Vacancy', row.vacancyLoss),
    buildTotal('Effective gross income (EGI)', row.egi),
    buildDeduction('Operating expenses (OpEx)', row.opex),
    buildTotal('Net operating income (NOI)', row.noi),
    buildDeduction('Debt service', row.debtService),
    buildDeduction('Capex reserve', row.capexReserve),
    buildTotal('Cash flow', row.leveredCF),
  ];
}

export function buildSourcesAndUses(figures: DealFigures): {
  sources: StatementRow[];
  uses: StatementRow[];
} {
  const displayed = calculateDisplayedAmounts(figures);
  return {
    sources: [
      buildLine(DEBT_LABEL, displayed.loanAmount),
      buildLine(EQUITY_LABEL, displayed.equity),
      buildTotal('Total sources', displayed.totalUses),
    ],
    uses: [
      buildLine('Purchase price', displayed.price),
      buildLine('Closing costs', displayed.closingCosts),
      buildLine('Loan fee', displayed.loanFee),
      buildLine('Capex budget', displayed.capexBudget),
      buildTotal('Total uses', displayed.totalUses),
    ],
  };
}

export function buildCapitalStack(figures: DealFigures): CapitalStack {
  const {loanAmount, totalUses} = figures.results;
  const displayed = calculateDisplayedAmounts(figures);
  const shareDigits = PERCENT_DIGITS + 2;
  const debtShare = roundToDigits(loanAmount / totalUses, shareDigits);
  const equityShare = roundToDigits(1 - debtShare, shareDigits);
  return {
    total: displayed.totalUses,
    debt: {label: DEBT_LABEL, amount: displayed.loanAmount, share: debtShare},
    equity: {label: EQUITY_LABEL, amount: displayed.equity, share: equityShare},
  };
}

function buildWaterfallColumn(row: DisplayedYear): StatementRow[] {
  return [
    buildLine('NOI', row.noi),
    buildDeduction('Interest', row.interest),
    buildTotal('FFO', row.ffo),
    buildDeduction('Capex reserve', row.capexReserve),
    buildTotal('AFFO', row.affo),
    buildDeduction('Principal', row.principal),
    buildTotal('Levered cash flow', row.leveredCF),
    buildLine('Loan balance', row.loanBalanceEnd),
  ];
}

/** From NOI to levered cash flow for each year, then the closing loan balance. */
export function buildWaterfall(figures: DealFigures): WaterfallRow[] {
  const columns =
    calculateDisplayedAmounts(figures).years.map(buildWaterfallColumn);
  return columns[0].map(({label, isTotal}, rowIndex) => ({
    label,
    isTotal,
    amounts: columns.map(column => column[rowIndex].amount),
  }));
}

export function buildSaleStatement(figures: DealFigures): StatementRow[] {
  const displayed = calculateDisplayedAmounts(figures);
  return [
    buildLine('Sale price', displayed.salePrice),
    buildDeduction('Sale costs', displayed.saleCosts),
    buildDeduction('Loan payoff', displayed.loanPayoff),
    buildTotal('Net sale proceeds', displayed.netSaleProceeds),
  ];
}

export function buildProfitStatement(figures: DealFigures): StatementRow[] {
  const displayed = calculateDisplayedAmounts(figures);
  return [
    buildDeduction('Equity invested', displayed.equity),
    buildLine('Levered cash flow, all years', displayed.totalLeveredCF),
    buildLine('Net sale proceeds', displayed.netSaleProceeds),
    buildTotal('Total profit', displayed.totalProfit),
  ];
}
