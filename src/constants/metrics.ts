import type {DealInputs} from '../domain/deal';
import {hasRenovationPremium} from '../domain/underwriting/operations';
import type {MetricDefinition} from './metricDefinition';
import {RATIO_METRICS} from './ratioMetrics';
import {RETURN_METRICS} from './returnMetrics';

export type MetricKey =
  keyof typeof RETURN_METRICS | keyof typeof RATIO_METRICS;

/** Each metric's label, format and explanation, for Results, Compare and the PDF. */
export const METRICS: Record<MetricKey, MetricDefinition> = {
  ...RETURN_METRICS,
  ...RATIO_METRICS,
};

/** The metrics of the Returns block under its headline, `leveredIrr`. */
export const SECONDARY_RETURN_KEYS: readonly MetricKey[] = [
  'unleveredIrr',
  'equityMultiple',
  'totalProfit',
  'cocY1',
  'dscrY1',
  'affoYieldY1',
];

const KEY_RATIO_KEYS = Object.keys(RATIO_METRICS) as MetricKey[];

/** In display order. Yield on cost is listed only with a renovation premium. */
export function listKeyRatioKeys(inputs: DealInputs): MetricKey[] {
  return KEY_RATIO_KEYS.filter(
    key => key !== 'yieldOnCost' || hasRenovationPremium(inputs),
  );
}
