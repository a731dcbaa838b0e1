import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, spacingScale} from '../constants/tokens';
import {Divider} from './Divider';
import {usePalette} from './usePalette';

type CardRowProps = {isFirst: boolean; isLast: boolean; children: ReactNode};

/** One row of a virtualized list whose rows together look like a card. */
export function CardRow({isFirst, isLast, children}: CardRowProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.row,
        {backgroundColor: palette.card, borderColor: palette.divider},
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacingScale.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
});
