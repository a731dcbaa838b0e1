import type {DealInputs} from '../domain/deal';
import {calculateLoanConstant} from '../domain/underwriting/loan';
import {getStabilizedYear} from '../domain/underwriting/operations';
import {
  formatCapRate,
  formatCount,
  formatInputPercent,
  formatMoney,
  formatMultiple,
  formatPercent,
} from '../utils/formatters';
import {calculateDisplayedNoi} from '../utils/displayedAmounts';
import {explainNoDebtService, type MetricDefinition} from './metricDefinition';

function calculateDisplayedInPlaceNoi(inputs: DealInputs): number {
  return calculateDisplayedNoi({...inputs, rentPremiumMonthly: 0}, 1);
}

export const RATIO_METRICS = {
  goingInCapRate: {
    label: 'Cap rate',
    explanation:
      'What the property yields on its price today, before any loan or renovation premium.',
    formula: 'In-place NOI ÷ purchase price',
    getValue: ({metrics}) => metrics.goingInCapRate,
    formatValue: formatCapRate,
    fillFormula: ({inputs, displayed, value, formatAmount}) =>
      `${formatAmount(calculateDisplayedInPlaceNoi(inputs))} ÷ ${formatAmount(displayed.price)} = ${value}`,
  },
  pricePerUnit: {
    label: 'Price per unit',
    explanation:
      'The price of one apartment, for comparing this deal with nearby sales.',
    formula: 'Purchase price ÷ units',
    getValue: ({metrics}) => metrics.pricePerUnit,
    formatValue: formatMoney,
    fillFormula: ({inputs, displayed, value, formatAmount}) =>
      `${formatAmount(displayed.price)} ÷ ${formatCount(inputs.units, 'unit')} = ${value}`,
  },
  expenseRatioY1: {
    label: 'Expense ratio',
    explanation:
      "The share of the first year's collected income that goes to running the property.",
    formula: 'Year 1 operating expenses ÷ effective gross income',
    getValue: ({metrics}) => metrics.expenseRatioY1,
    formatValue: value => formatPercent(value),
    fillFormula: ({displayed, value, formatAmount}) =>
      `${formatAmount(displayed.years[0].opex)} ÷ ${formatAmount(displayed.years[0].egi)} = ${value}`,
    explainNull: () => 'The property collects no income.',
  },
  debtYield: {
    label: 'Debt yield',
    explanation:
      'What the lender would earn on the loan if it owned the property today.',
    formula: 'In-place NOI ÷ loan',
    getValue: ({metrics}) => metrics.debtYield,
    formatValue: value => formatPercent(value),
    fillFormula: ({inputs, displayed, value, formatAmount}) =>
      `${formatAmount(calculateDisplayedInPlaceNoi(inputs))} ÷ ${formatAmount(displayed.loanAmount)} = ${value}`,
    explainNull: explainNoDebtService,
  },
  lenderDscr: {
    label: 'Lender DSCR',
    explanation:
      "Coverage as a lender tests it: today's income after reserves, against a payment that includes principal.",
    formula:
      '(In-place NOI − capex reserve) ÷ a year of amortizing payments (over 30 years for an interest-only loan)',
    getValue: ({metrics}) => metrics.lenderDscr,
    formatValue: formatMultiple,
    fillFormula: ({inputs, results, displayed, value, formatAmount}) => {
      const payments = results.loanAmount * calculateLoanConstant(inputs);
      return `(${formatAmount(calculateDisplayedInPlaceNoi(inputs))} − ${formatAmount(displayed.years[0].capexReserve)}) ÷ ${formatAmount(payments)} = ${value}`;
    },
    explainNull: explainNoDebtService,
  },
  lowestDscr: {
    label: 'Lowest DSCR',
    explanation:
      'Coverage in the tightest year of the hold, often the first one after the interest-only period.',
    formula: 'The lowest NOI ÷ debt service of any year',
    getValue: ({metrics}) => metrics.lowestDscr,
    formatValue: formatMultiple,
    fillFormula: ({metrics, displayed, value, formatAmount}) => {
      const year = metrics.lowestDscrYear ?? 1;
      const {noi, debtService} = displayed.years[year - 1];
      return `Year ${year}: ${formatAmount(noi)} ÷ ${formatAmount(debtService)} = ${value}`;
    },
    explainNull: explainNoDebtService,
  },
  breakEvenOccupancyY1: {
    label: 'Break-even occupancy',
    explanation:
      'How full the property must be in the first year to pay its expenses and its loan.',
    formula:
      'Year 1 (operating expenses + debt service) ÷ (gross potential rent + other income)',
    getValue: ({metrics}) => metrics.breakEvenOccupancyY1,
    formatValue: value => formatPercent(value),
    fillFormula: ({displayed, value, formatAmount}) => {
      const {opex, debtService, gpr, otherIncome} = displayed.years[0];
      return `(${formatAmount(opex)} + ${formatAmount(debtService)}) ÷ (${formatAmount(gpr)} + ${formatAmount(otherIncome)}) = ${value}`;
    },
  },
  breakEvenExitCap: {
    label: 'Break-even exit cap',
    explanation:
      'The highest exit cap rate at which you still get all of your money back.',
    formula:
      'NOI of the year after the sale × (1 − sale costs) ÷ (equity + loan payoff − levered cash flow of all years)',
    getValue: ({metrics}) => metrics.breakEvenExitCap,
    formatValue: formatCapRate,
    fillFormula: ({inputs, displayed, value, formatAmount}) => {
      const exitNoi = calculateDisplayedNoi(inputs, inputs.holdYears + 1);
      const required =
        displayed.equity + displayed.loanPayoff - displayed.totalLeveredCF;
      return `${formatAmount(exitNoi)} × (1 − ${formatInputPercent(inputs.saleCostPct)}) ÷ ${formatAmount(required)} = ${value}`;
    },
    explainNull: ({results}) =>
      results.exitNoi > 0 && (results.totalProfit ?? 0) >= 0
        ? 'Cash flow alone repays your equity and the loan, so the deal breaks even at any exit cap.'
        : 'The sale brings in nothing at any exit cap.',
  },
  yieldOnCost: {
    label: 'Yield on cost',
    explanation:
      'What the property yields on everything that you spend, once the renovation is finished.',
    formula: 'NOI of the first year after the renovation ÷ total uses',
    getValue: ({metrics}) => metrics.yieldOnCost,
    formatValue: formatCapRate,
    fillFormula: ({inputs, displayed, value, formatAmount}) => {
      const year = getStabilizedYear(inputs);
      return `Year ${year}: ${formatAmount(calculateDisplayedNoi(inputs, year))} ÷ ${formatAmount(displayed.totalUses)} = ${value}`;
    },
    explainNull: () => 'This deal has no renovation premium.',
  },
} satisfies Record<string, MetricDefinition>;
