import {roundToDigits} from '../domain/rounding';
import {sumAmounts} from '../domain/underwriting/cashFlows';
import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {
  getLeveredIrrOutcome,
  getUnleveredIrrOutcome,
  type IrrOutcome,
  type NullIrrCause,
} from '../domain/underwriting/irrOutcome';
import {
  formatCompactMoney,
  formatCount,
  formatIrr,
  formatMultiple,
  formatPercent,
} from '../utils/formatters';
import {describeNullIrr} from '../utils/irrMessages';
import {
  explainNoDebtService,
  type FormulaContext,
  type MetricDefinition,
} from './metricDefinition';

const NULL_IRR_EXPLANATIONS: Record<NullIrrCause, string> = {
  equityNotRecovered:
    'The deal pays back less than it takes, and no rate between −99% and 0% describes that loss.',
  aboveRange:
    'The return is above 1000% a year. Check the price and the income.',
  noEquity: 'The loan covers every cost, so there is no equity to earn on.',
};

function explainNullIrr({nullCause}: IrrOutcome): string {
  return NULL_IRR_EXPLANATIONS[nullCause ?? 'noEquity'];
}

function explainNoEquity(): string {
  return NULL_IRR_EXPLANATIONS.noEquity;
}

function fillIrrFormula(
  {inputs, value, formatAmount}: FormulaContext,
  investment: number,
  totalCashFlow: number,
  saleProceeds: number,
): string {
  const holdPeriod = formatCount(inputs.holdYears, 'year');
  return `${formatAmount(investment)} invested, ${formatAmount(totalCashFlow)} of cash flow over ${holdPeriod} and ${formatAmount(saleProceeds)} from the sale give ${value}`;
}

function describeNetEquityMultiple(
  {metrics}: DealFigures,
  currencySymbol: string,
): string | null {
  const {netEquityMultiple, additionalEquity} = metrics;
  if (netEquityMultiple === null || roundToDigits(additionalEquity, 0) === 0) {
    return null;
  }
  return `${formatMultiple(netEquityMultiple)} counting ${formatCompactMoney(additionalEquity, currencySymbol)} more cash`;
}

export const RETURN_METRICS = {
  leveredIrr: {
    label: 'Levered IRR',
    explanation:
      'The yearly return on your equity after the loan, counting when each amount arrives.',
    formula:
      'The rate at which levered cash flows and net sale proceeds, discounted to closing, equal the equity',
    getValue: ({results}) => results.leveredIrr,
    formatValue: formatIrr,
    getNote: ({results}) => describeNullIrr(getLeveredIrrOutcome(results)),
    fillFormula: context => {
      const {equity, totalLeveredCF, netSaleProceeds} = context.displayed;
      return fillIrrFormula(context, equity, totalLeveredCF, netSaleProceeds);
    },
    explainNull: ({results}) => explainNullIrr(getLeveredIrrOutcome(results)),
  },
  unleveredIrr: {
    label: 'Unlevered IRR',
    explanation:
      'The yearly return of the property itself, as if you paid for everything in cash.',
    formula:
      'The rate at which NOI less reserves and the sale less its costs, discounted to closing, equal total uses',
    getValue: ({results}) => results.unleveredIrr,
    formatValue: formatIrr,
    getNote: ({results}) => describeNullIrr(getUnleveredIrrOutcome(results)),
    fillFormula: context => {
      const {totalUses, years, salePrice, saleCosts} = context.displayed;
      const cashFlow = sumAmounts(years.map(row => row.unleveredCF));
      return fillIrrFormula(
        context,
        totalUses,
        cashFlow,
        salePrice - saleCosts,
      );
    },
    explainNull: ({results}) => explainNullIrr(getUnleveredIrrOutcome(results)),
  },
  equityMultiple: {
    label: 'Equity multiple',
    explanation:
      'How many times the deal pays back the equity that you put in at closing.',
    formula: 'Cash paid out to you, including the sale ÷ equity',
    getValue: ({results}) => results.equityMultiple,
    formatValue: formatMultiple,
    getNote: describeNetEquityMultiple,
    fillFormula: ({displayed, value, formatAmount}) => {
      const distributions = sumAmounts(
        displayed.leveredCashFlows.filter(flow => flow > 0),
      );
      return `${formatAmount(distributions)} ÷ ${formatAmount(displayed.equity)} = ${value}`;
    },
    explainNull: explainNoEquity,
  },
  totalProfit: {
    label: 'Total profit',
    explanation:
      'What you gain over the whole hold, after getting your equity back and before tax.',
    formula: 'Levered cash flow of all years + net sale proceeds − equity',
    getValue: ({results}) => results.totalProfit,
    formatValue: formatCompactMoney,
    fillFormula: ({displayed, formatAmount}) => {
      const operator = displayed.netSaleProceeds < 0 ? '−' : '+';
      return `${formatAmount(displayed.totalLeveredCF)} ${operator} ${formatAmount(Math.abs(displayed.netSaleProceeds))} − ${formatAmount(displayed.equity)} = ${formatAmount(displayed.totalProfit)}`;
    },
    explainNull: explainNoEquity,
  },
  cocY1: {
    label: 'Cash-on-cash Y1',
    explanation:
      'The cash that you receive in the first year, as a share of your equity.',
    formula: 'Year 1 levered cash flow ÷ equity',
    getValue: ({results}) => results.cocY1,
    formatValue: value => formatPercent(value),
    fillFormula: ({displayed, value, formatAmount}) =>
      `${formatAmount(displayed.years[0].leveredCF)} ÷ ${formatAmount(displayed.equity)} = ${value}`,
    explainNull: explainNoEquity,
  },
  dscrY1: {
    label: 'DSCR Y1',
    explanation:
      "How many times the first year's income covers that year's loan payments.",
    formula: 'Year 1 NOI ÷ Year 1 debt service',
    getValue: ({results}) => results.dscrY1,
    formatValue: formatMultiple,
    fillFormula: ({displayed, value, formatAmount}) =>
      `${formatAmount(displayed.years[0].noi)} ÷ ${formatAmount(displayed.years[0].debtService)} = ${value}`,
    explainNull: explainNoDebtService,
  },
  affoYieldY1: {
    label: 'AFFO yield Y1',
    explanation:
      "The first year's return on your equity, counting loan principal repaid as yours.",
    formula: 'Year 1 (NOI − interest − capex reserve) ÷ equity',
    getValue: ({results}) => results.affoYieldY1,
    formatValue: value => formatPercent(value),
    fillFormula: ({displayed, value, formatAmount}) => {
      const {noi, interest, capexReserve} = displayed.years[0];
      return `(${[noi, interest, capexReserve].map(formatAmount).join(' − ')}) ÷ ${formatAmount(displayed.equity)} = ${value}`;
    },
    explainNull: explainNoEquity,
  },
} satisfies Record<string, MetricDefinition>;
