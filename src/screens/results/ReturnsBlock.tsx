import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {FigureText} from '../../components/FigureText';
import {TouchTarget} from '../../components/TouchTarget';
import {usePalette} from '../../components/usePalette';
import {SECONDARY_RETURN_KEYS, type MetricKey} from '../../constants/metrics';
import {spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {
  getIrrStanding,
  getLeveredIrrOutcome,
} from '../../domain/underwriting/irrOutcome';
import {
  formatCount,
  formatInputPercent,
  formatMoney,
} from '../../utils/formatters';
import {joinFacts} from '../../utils/lineBreaks';
import {describeMetric} from '../../utils/metricDescriptions';
import {TargetBadge} from '../common/TargetBadge';
import {ExplainedMetrics} from './ExplainedMetrics';

type ReturnsBlockProps = {
  analysis: DealAnalysis;
  onExplain: (key: MetricKey) => void;
};

const OVERSCROLL_HEIGHT = 1000;

export function ReturnsBlock({analysis, onExplain}: ReturnsBlockProps) {
  const palette = usePalette();
  const {currencySymbol} = useSettings();
  const {inputs, results, targets} = analysis;
  const irr = describeMetric('leveredIrr', analysis, currencySymbol);
  const headerFill = {backgroundColor: palette.header};

  return (
    <View style={[styles.block, headerFill]}>
      {/* Joins the block to the header while iOS bounces the scroll view. */}
      <View style={[styles.overscrollFill, headerFill]} />
      <View>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="label"
            weight="semiBold"
            color="headerSecondaryText"
            style={styles.title}>
            Returns · {irr.label}
          </AppText>
          <TargetBadge
            standing={getIrrStanding(
              getLeveredIrrOutcome(results),
              targets.targetIrrPct,
            )}
            target={formatInputPercent(targets.targetIrrPct)}
            isOnHeader
          />
        </View>
        <TouchTarget
          aria-label={[irr.label, irr.value, irr.note]
            .filter(Boolean)
            .join(', ')}
          accessibilityHint="Explains this figure"
          onPress={() => onExplain('leveredIrr')}>
          <AppText variant="display" color="headerText">
            {irr.value}
          </AppText>
          {irr.note && (
            <AppText weight="medium" color="headerCaution">
              {irr.note}
            </AppText>
          )}
        </TouchTarget>
        <FigureText variant="label" color="headerSecondaryText">
          {joinFacts([
            formatMoney(inputs.price, currencySymbol),
            formatCount(inputs.units, 'unit'),
            `${inputs.holdYears}-year hold`,
          ])}
        </FigureText>
      </View>
      <Divider color="headerControl" />
      <ExplainedMetrics
        metricKeys={SECONDARY_RETURN_KEYS}
        analysis={analysis}
        onExplain={onExplain}
        isOnHeader
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: spacingScale.lg,
    padding: spacingScale.lg,
    paddingTop: spacingScale.sm,
  },
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
  title: {flexShrink: 1},
});
