import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale} from '../../constants/tokens';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {
  calculateSensitivity,
  SENSITIVITY_BASE_INDEX,
} from '../../domain/underwriting/sensitivity';
import {formatInputPercent} from '../../utils/formatters';
import {
  formatSensitivityCell,
  listNullIrrCauses,
} from '../../utils/irrMessages';
import {LegendKey} from './LegendKey';
import {SensitivityCell} from './SensitivityCell';
import {WideTable} from './WideTable';

type SensitivityCardProps = {analysis: DealAnalysis};

const CELL_GAP = 3;
const ROW_HEIGHT = 42;

export function SensitivityCard({analysis}: SensitivityCardProps) {
  const {inputs, targets} = analysis;
  const {tableScale, estimateTextWidth} = useLayoutMetrics();
  const {exitCapPcts, rentGrowthPcts, cells} = useMemo(
    () => calculateSensitivity(inputs),
    [inputs],
  );
  const exitCaps = exitCapPcts.map(pct => formatInputPercent(pct, 2));
  const rentGrowths = rentGrowthPcts.map(pct => formatInputPercent(pct, 1));
  const nullCauses = listNullIrrCauses(cells);
  const cellTexts = cells.flat().map(formatSensitivityCell);
  const columnWidth =
    estimateTextWidth([...cellTexts, ...rentGrowths], 'tableCaption') +
    CELL_GAP;
  const rowStyle = [styles.row, {height: ROW_HEIGHT * tableScale}];

  return (
    <SectionCard title="IRR sensitivity">
      <WideTable
        labelWidth={estimateTextWidth(exitCaps, 'tableCaption') + 1}
        minContentWidth={columnWidth * rentGrowths.length - CELL_GAP}
        labelColumn={['Exit\ncap', ...exitCaps].map(label => (
          <View key={label} style={rowStyle}>
            <AppText variant="tableCaption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}>
        <View aria-hidden style={[rowStyle, styles.header]}>
          <AppText variant="tableCaption" color="secondaryText" align="center">
            Rent growth
          </AppText>
          <View style={styles.row}>
            {rentGrowths.map(label => (
              <AppText
                key={label}
                variant="tableCaption"
                color="secondaryText"
                align="center"
                style={styles.axisValue}>
                {label}
              </AppText>
            ))}
          </View>
        </View>
        {cells.map((row, rowIndex) => (
          <View key={exitCaps[rowIndex]} style={rowStyle}>
            {row.map((outcome, columnIndex) => (
              <SensitivityCell
                key={rentGrowths[columnIndex]}
                outcome={outcome}
                targetIrrPct={targets.targetIrrPct}
                scenario={`Exit cap ${exitCaps[rowIndex]}, rent growth ${rentGrowths[columnIndex]}`}
                isBase={
                  rowIndex === SENSITIVITY_BASE_INDEX &&
                  columnIndex === SENSITIVITY_BASE_INDEX
                }
              />
            ))}
          </View>
        ))}
      </WideTable>
      <View style={styles.legend}>
        <LegendKey
          color="accent"
          label={`${formatInputPercent(targets.targetIrrPct)} or more`}
        />
        <LegendKey color="caution" label="Below target" />
        <LegendKey color="loss" label="Loss" />
      </View>
      {nullCauses.map(cause => (
        <AppText
          key={cause}
          variant="caption"
          color="secondaryText"
          align="center">
          n/a: {cause}
        </AppText>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: CELL_GAP,
    paddingBottom: CELL_GAP,
  },
  header: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingTop: CELL_GAP,
  },
  axisValue: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacingScale.md,
  },
});
