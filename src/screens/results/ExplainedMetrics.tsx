import {MetricGrid} from '../../components/MetricGrid';
import type {MetricKey} from '../../constants/metrics';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {describeMetric} from '../../utils/metricDescriptions';

type ExplainedMetricsProps = {
  metricKeys: readonly MetricKey[];
  analysis: DealAnalysis;
  onExplain: (key: MetricKey) => void;
  isOnHeader?: boolean;
};

/** A grid of metrics, each of which opens its explanation. */
export function ExplainedMetrics({
  metricKeys,
  analysis,
  onExplain,
  isOnHeader,
}: ExplainedMetricsProps) {
  const {currencySymbol} = useSettings();
  const items = metricKeys.map(key => {
    const {label, value, note} = describeMetric(key, analysis, currencySymbol);
    return {label, value, note, onPress: () => onExplain(key)};
  });
  return <MetricGrid items={items} isOnHeader={isOnHeader} />;
}
