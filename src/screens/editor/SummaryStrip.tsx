import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import type {MetricKey} from '../../constants/metrics';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {EMPTY_FIGURE} from '../../utils/formatters';
import {describeMetric} from '../../utils/metricDescriptions';

type SummaryStripProps = {
  analysis: DealAnalysis | null;
  /** What the form needs; null when it is valid. */
  problem: string | null;
  hasOutdatedEstimates: boolean;
  onPress: () => void;
};

const STRIP_METRICS: {key: MetricKey; label: string}[] = [
  {key: 'leveredIrr', label: 'Levered IRR'},
  {key: 'equityMultiple', label: 'Equity multiple'},
  {key: 'dscrY1', label: 'DSCR'},
];

export function SummaryStrip({
  analysis,
  problem,
  hasOutdatedEstimates,
  onPress,
}: SummaryStripProps) {
  const {currencySymbol} = useSettings();
  const {pageWidth, estimateTextWidth} = useLayoutMetrics();
  const metrics = STRIP_METRICS.map(({key, label}) => ({
    value: EMPTY_FIGURE,
    note: null,
    ...(analysis && describeMetric(key, analysis, currencySymbol)),
    label,
  }));
  const notes = [
    ...metrics.map(({note}) => note),
    hasOutdatedEstimates && 'Estimates are from earlier figures',
  ]
    .filter(Boolean)
    .join(' · ');
  const status = problem ?? (notes || 'Tap for full results');
  const valueWidth = estimateTextWidth(
    metrics.map(({value}) => value),
    'figure',
  );
  const valueVariant =
    valueWidth * metrics.length <= pageWidth ? 'figure' : 'body';
  const spokenMetrics = metrics.map(({label, value}) => `${label} ${value}`);

  return (
    <Pressable
      role="button"
      aria-label={`Summary: ${[...spokenMetrics, status].join(', ')}`}
      disabled={problem !== null}
      onPress={onPress}
      style={({pressed}) => [styles.strip, pressed && styles.pressed]}>
      <View style={styles.metrics}>
        {metrics.map(({label, value}, index) => (
          <View key={label} style={styles.metric}>
            <AppText
              variant="caption"
              color="headerSecondaryText"
              maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
              {label}
            </AppText>
            <AppText
              variant={valueVariant}
              weight="bold"
              color={index === 0 ? 'headerAction' : 'headerText'}
              maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        color={problem || notes ? 'headerCaution' : 'headerSecondaryText'}
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {status}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {gap: spacingScale.xs, paddingBottom: spacingScale.sm},
  pressed: {opacity: 0.6},
  metrics: {flexDirection: 'row', flexWrap: 'wrap'},
  metric: {flexGrow: 1, minWidth: '30%', alignItems: 'center'},
});
