import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {usePalette} from '../../components/usePalette';
import {spacingScale, type ColorRole} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import {formatCompactMoney} from '../../utils/formatters';
import {bindMinusSigns} from '../../utils/lineBreaks';

type CashFlowChartProps = {
  /** `cashFlows[0]` is Year 1. */
  cashFlows: readonly number[];
  selectedYear: number;
};

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;

function getBarColor(cashFlow: number, isSelected: boolean): ColorRole {
  if (cashFlow < 0) {
    return isSelected ? 'loss' : 'lossMuted';
  }
  return isSelected ? 'accent' : 'accentMuted';
}

/** Hidden from screen readers: the table beneath it holds the same figures. */
export function CashFlowChart({cashFlows, selectedYear}: CashFlowChartProps) {
  const palette = usePalette();
  const {currencySymbol} = useSettings();
  const {cardWidth, estimateTextWidth} = useLayoutMetrics();

  const labels = cashFlows.map(flow =>
    formatCompactMoney(flow, currencySymbol),
  );
  const columnWidth = cardWidth / cashFlows.length;
  const fitsColumn = (texts: string[]) =>
    estimateTextWidth(texts, 'caption') + 2 <= columnWidth;
  const showsEveryAmount = fitsColumn(labels);
  const yearPrefix = fitsColumn([`Y${cashFlows.length}`]) ? 'Y' : '';

  const maxFlow = Math.max(0, ...cashFlows);
  const minFlow = Math.min(0, ...cashFlows);
  const scale = PLOT_HEIGHT / (maxFlow - minFlow || 1);

  return (
    <View aria-hidden style={styles.chart}>
      <AppText variant="caption" color="secondaryText">
        Levered cash flow before the sale
        {!showsEveryAmount &&
          bindMinusSigns(
            `\n${labels[0]} in Year 1, ${labels[labels.length - 1]} in Year ${labels.length}`,
          )}
      </AppText>
      <View style={styles.columns}>
        {cashFlows.map((cashFlow, index) => {
          const year = index + 1;
          const color = getBarColor(cashFlow, year === selectedYear);
          const topGap = (maxFlow - Math.max(0, cashFlow)) * scale;
          const bottomGap = (Math.min(0, cashFlow) - minFlow) * scale;
          const height = Math.max(MIN_BAR_HEIGHT, Math.abs(cashFlow) * scale);
          return (
            <View key={year} style={[styles.column, {paddingTop: topGap}]}>
              {showsEveryAmount && (
                <AppText variant="caption" weight="semiBold">
                  {labels[index]}
                </AppText>
              )}
              <View
                style={[
                  styles.bar,
                  cashFlow < 0 ? styles.negativeBar : styles.positiveBar,
                  {
                    height,
                    marginBottom: bottomGap,
                    backgroundColor: palette[color],
                  },
                ]}
              />
              <AppText
                variant="caption"
                color="secondaryText"
                allowFontScaling={yearPrefix !== ''}>
                {yearPrefix}
                {year}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacingScale.sm},
  columns: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {flex: 1, alignItems: 'center', gap: spacingScale.xs},
  bar: {width: '76%', maxWidth: 72},
  positiveBar: {borderTopLeftRadius: 6, borderTopRightRadius: 6},
  negativeBar: {borderBottomLeftRadius: 6, borderBottomRightRadius: 6},
});
