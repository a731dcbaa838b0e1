import {METRICS, type MetricKey} from '../constants/metrics';
import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {formatMoney} from './formatters';
import {calculateDisplayedAmounts} from './displayedAmounts';

type MetricSummary = {
  key: MetricKey;
  label: string;
  value: string;
  /** The cause of an "n/a", or the net equity multiple. Show it with `value`. */
  note: string | null;
};

type MetricExplanation = MetricSummary & {
  explanation: string;
  formula: string;
  /** The formula with this deal's figures, or why the metric is undefined. */
  filledFormula: string;
};

export function describeMetric(
  key: MetricKey,
  figures: DealFigures,
  currencySymbol: string,
): MetricSummary {
  const metric = METRICS[key];
  return {
    key,
    label: metric.label,
    value: metric.formatValue(metric.getValue(figures), currencySymbol),
    note: metric.getNote?.(figures, currencySymbol) ?? null,
  };
}

export function explainMetric(
  key: MetricKey,
  figures: DealFigures,
  currencySymbol: string,
): MetricExplanation {
  const {explanation, formula, getValue, fillFormula, explainNull} =
    METRICS[key];
  const summary = describeMetric(key, figures, currencySymbol);
  const filledFormula =
    getValue(figures) === null
      ? (explainNull?.(figures) ??
        'The amounts are too small for this figure to mean anything.')
      : fillFormula({
          ...figures,
          displayed: calculateDisplayedAmounts(figures),
          value: summary.value,
          formatAmount: amount => formatMoney(amount, currencySymbol),
        });
  return {...summary, explanation, formula, filledFormula};
}
