import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../constants/tokens';
import {useLayoutMetrics} from './useLayoutMetrics';

type ButtonRowProps = {children: ReactNode};

const MIN_BUTTON_WIDTH = 136;

/** Buttons of equal width, stacked when they do not fit side by side. */
export function ButtonRow({children}: ButtonRowProps) {
  const {textScale} = useLayoutMetrics();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[styles.cell, {flexBasis: MIN_BUTTON_WIDTH * textScale}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm},
  cell: {flexGrow: 1, flexShrink: 1},
});
