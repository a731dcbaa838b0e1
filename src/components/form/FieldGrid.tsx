import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../../constants/tokens';

type FieldGridProps = {children: ReactNode};

export const FIELD_GAP = spacingScale.md;

/** Wraps number fields, each of which takes half or all of a row. */
export function FieldGrid({children}: FieldGridProps) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: FIELD_GAP},
});
