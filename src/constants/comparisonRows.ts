import type {InputKey} from '../domain/deal';
import {
  INPUT_FIELDS,
  INPUT_KEYS,
  RENOVATION_INPUT_KEYS,
} from '../domain/inputFields';
import type {BestDirection} from '../domain/underwriting/comparison';
import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {getApplicableInput} from '../utils/applicableInputs';
import {formatCompactMoney, formatInputValue} from '../utils/formatters';
import type {MetricDefinition} from './metricDefinition';
import {METRICS, type MetricKey} from './metrics';

export type ComparisonRowDefinition = Pick<
  MetricDefinition,
  'label' | 'getValue' | 'formatValue' | 'getNote'
> & {
  /** Absent when the row has no best value. */
  bestDirection?: BestDirection;
  /** Replaces `getValue` for ranking. */
  getRankedValue?: (figures: DealFigures) => number | null;
  /** The row is omitted when no deal has a value for it. */
  isOptional?: boolean;
  /** The input that the row shows, which may be an estimate. */
  inputKey?: InputKey;
};

function defineMetricRow(
  key: MetricKey,
  bestDirection?: BestDirection,
): ComparisonRowDefinition {
  return {...METRICS[key], bestDirection};
}

function defineAmountRow(
  label: string,
  getValue: (figures: DealFigures) => number | null,
  bestDirection?: BestDirection,
): ComparisonRowDefinition {
  return {
    label,
    getValue,
    bestDirection,
    formatValue: formatCompactMoney,
  };
}

function defineInputRow(key: InputKey): ComparisonRowDefinition {
  const {label, unit} = INPUT_FIELDS[key];
  const getValue = ({inputs}: DealFigures) => getApplicableInput(inputs, key);
  if (unit === 'money') {
    return defineAmountRow(label, getValue);
  }
  return {
    label,
    getValue,
    formatValue: (value, currencySymbol) =>
      formatInputValue(key, value, currencySymbol),
    inputKey: key,
    isOptional: RENOVATION_INPUT_KEYS.includes(key),
  };
}

export const COMPARISON_GROUPS: {
  title: string;
  rows: ComparisonRowDefinition[];
}[] = [
  {
    title: 'Returns',
    rows: [
      defineMetricRow('leveredIrr', 'highest'),
      defineMetricRow('unleveredIrr', 'highest'),
      {
        ...defineMetricRow('equityMultiple', 'highest'),
        getRankedValue: ({metrics}) => metrics.netEquityMultiple,
      },
      defineMetricRow('cocY1', 'highest'),
      defineMetricRow('affoYieldY1', 'highest'),
      defineMetricRow('totalProfit', 'highest'),
    ],
  },
  {
    title: 'Debt',
    rows: [
      defineMetricRow('dscrY1', 'highest'),
      defineMetricRow('lenderDscr', 'highest'),
      defineMetricRow('lowestDscr', 'highest'),
      defineMetricRow('debtYield', 'highest'),
      defineMetricRow('breakEvenOccupancyY1', 'lowest'),
      defineAmountRow('Loan', ({results}) => results.loanAmount),
    ],
  },
  {
    title: 'Deal',
    rows: [
      defineAmountRow('Price', ({inputs}) => inputs.price, 'lowest'),
      defineInputRow('units'),
      defineAmountRow(
        METRICS.pricePerUnit.label,
        METRICS.pricePerUnit.getValue,
        'lowest',
      ),
      defineAmountRow(
        'Equity required',
        ({results}) => results.equity,
        'lowest',
      ),
      defineMetricRow('goingInCapRate', 'highest'),
      {...defineMetricRow('yieldOnCost', 'highest'), isOptional: true},
      defineMetricRow('expenseRatioY1'),
      defineMetricRow('breakEvenExitCap'),
    ],
  },
  {
    title: 'Assumptions',
    rows: INPUT_KEYS.filter(key => key !== 'price' && key !== 'units').map(
      defineInputRow,
    ),
  },
];
