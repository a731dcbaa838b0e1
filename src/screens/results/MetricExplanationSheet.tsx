import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Divider} from '../../components/Divider';
import {FigureText} from '../../components/FigureText';
import {SectionTitle} from '../../components/SectionTitle';
import {usePalette} from '../../components/usePalette';
import type {MetricKey} from '../../constants/metrics';
import {cornerRadius, spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {bindMinusSigns} from '../../utils/lineBreaks';
import {explainMetric} from '../../utils/metricDescriptions';

type MetricExplanationSheetProps = {
  metricKey: MetricKey;
  analysis: DealAnalysis;
  onClose: () => void;
};

export function MetricExplanationSheet({
  metricKey,
  analysis,
  onClose,
}: MetricExplanationSheetProps) {
  const palette = usePalette();
  const {currencySymbol} = useSettings();
  const metric = explainMetric(metricKey, analysis, currencySymbol);
  return (
    <BottomSheet
      title={`${metric.label}: ${metric.value}`}
      message={metric.explanation}
      onClose={onClose}>
      <View style={[styles.formulas, {backgroundColor: palette.page}]}>
        <SectionTitle>Formula</SectionTitle>
        <AppText>{metric.formula}</AppText>
        <Divider style={styles.divider} />
        <SectionTitle>This deal</SectionTitle>
        <FigureText weight="semiBold">
          {bindMinusSigns(metric.filledFormula)}
        </FigureText>
        {metric.note && (
          <AppText variant="label" color="caution">
            {metric.note}
          </AppText>
        )}
      </View>
      <ActionButton label="Done" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  formulas: {
    gap: spacingScale.xs,
    padding: spacingScale.lg,
    borderRadius: cornerRadius.button,
  },
  divider: {marginVertical: spacingScale.sm},
});
