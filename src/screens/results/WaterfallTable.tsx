import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {usePalette} from '../../components/usePalette';
import {spacingScale} from '../../constants/tokens';
import {formatMoney} from '../../utils/formatters';
import type {WaterfallRow} from '../../utils/statements';
import {WideTable} from './WideTable';

type WaterfallTableProps = {
  rows: readonly WaterfallRow[];
  selectedYear: number;
};

const LABEL_WIDTH = 120;
const ROW_HEIGHT = 36;

export function WaterfallTable({rows, selectedYear}: WaterfallTableProps) {
  const palette = usePalette();
  const {cardWidth, tableScale, estimateTextWidth} = useLayoutMetrics();
  const amountTexts = rows.map(row =>
    row.amounts.map(amount => formatMoney(amount, '')),
  );
  const yearTitles = rows[0].amounts.map((_, index) => `Year ${index + 1}`);
  const columnWidth =
    estimateTextWidth([...amountTexts.flat(), ...yearTitles], 'table') +
    spacingScale.md;
  const labelWidth = Math.min(LABEL_WIDTH * tableScale, cardWidth * 0.4);

  const getRowStyle = (isTotal: boolean) => [
    styles.row,
    {height: ROW_HEIGHT * tableScale, borderTopColor: palette.divider},
    isTotal && styles.totalRow,
  ];

  return (
    <WideTable
      labelWidth={labelWidth}
      minContentWidth={columnWidth * yearTitles.length}
      labelColumn={
        <>
          <View style={getRowStyle(false)} />
          {rows.map(({label, isTotal}) => (
            <View key={label} style={getRowStyle(isTotal)}>
              <AppText
                variant="table"
                weight={isTotal ? 'semiBold' : 'regular'}
                color={isTotal ? 'text' : 'secondaryText'}
                style={styles.cell}>
                {label}
              </AppText>
            </View>
          ))}
        </>
      }>
      <View aria-hidden style={getRowStyle(false)}>
        {yearTitles.map((title, index) => (
          <AppText
            key={title}
            variant="table"
            weight="semiBold"
            color={index + 1 === selectedYear ? 'accent' : 'secondaryText'}
            align="right"
            style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      {rows.map(({label, isTotal}, rowIndex) => (
        <View key={label} style={getRowStyle(isTotal)}>
          {amountTexts[rowIndex].map((text, index) => (
            <AppText
              key={yearTitles[index]}
              aria-label={`${label}, ${yearTitles[index]}: ${text}`}
              variant="table"
              weight={isTotal ? 'bold' : 'regular'}
              align="right"
              isTabular
              style={styles.cell}>
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </WideTable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  totalRow: {borderTopWidth: 1},
  cell: {flex: 1},
});
