import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {usePalette} from '../../components/usePalette';
import {spacingScale, textStyles} from '../../constants/tokens';
import type {ComparisonCell} from '../../utils/comparisonTable';
import {CELL_PADDING} from './useComparisonLayout';

type ComparisonValueProps = {
  cell: ComparisonCell;
  /** Names the deal and the row for screen readers. */
  description: string;
};

export function ComparisonValue({cell, description}: ComparisonValueProps) {
  const palette = usePalette();
  const {text, note, isBest} = cell;
  return (
    <>
      <View
        style={[styles.pill, isBest && {backgroundColor: palette.accentTint}]}>
        <AppText
          aria-label={`${description}: ${text}${isBest ? ', best' : ''}`}
          variant="table"
          weight={isBest ? 'bold' : 'regular'}
          color={isBest ? 'accent' : 'text'}
          align="right"
          isTabular>
          {text}
        </AppText>
      </View>
      {note !== null && (
        <AppText
          variant="caption"
          color="caution"
          align="right"
          maxFontSizeMultiplier={textStyles.table.maxScale}
          style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    borderRadius: spacingScale.sm,
  },
  note: {paddingHorizontal: CELL_PADDING},
});
