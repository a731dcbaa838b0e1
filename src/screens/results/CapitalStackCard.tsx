import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureText} from '../../components/FigureText';
import {SectionCard} from '../../components/SectionCard';
import {usePalette} from '../../components/usePalette';
import {spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {
  formatCompactMoney,
  formatMoney,
  formatPercent,
} from '../../utils/formatters';
import {buildCapitalStack} from '../../utils/statements';
import {LegendKey} from './LegendKey';

type CapitalStackCardProps = {analysis: DealAnalysis};

export function CapitalStackCard({analysis}: CapitalStackCardProps) {
  const palette = usePalette();
  const {currencySymbol} = useSettings();
  const {total, debt, equity} = buildCapitalStack(analysis);
  const layers = [
    {...debt, color: 'seniorDebt'},
    {...equity, color: 'accent'},
  ] as const;

  return (
    <SectionCard
      title="Capital stack"
      accessory={
        <AppText variant="label" color="secondaryText">
          {formatCompactMoney(total, currencySymbol)} total
        </AppText>
      }>
      <View style={styles.bar}>
        {layers
          .filter(layer => layer.share > 0)
          .map(({label, share, color}) => (
            <View
              key={label}
              style={{flex: share, backgroundColor: palette[color]}}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {layers.map(({label, amount, share, color}) => (
          <View key={label} accessible style={styles.layer}>
            <LegendKey
              color={color}
              label={`${label} · ${formatPercent(share)}`}
            />
            <FigureText variant="heading">
              {formatMoney(amount, currencySymbol)}
            </FigureText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 28,
    flexDirection: 'row',
    gap: 3,
    borderRadius: spacingScale.sm,
    overflow: 'hidden',
  },
  legend: {flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm},
  layer: {flexGrow: 1, minWidth: '40%', maxWidth: '100%', gap: 2},
});
