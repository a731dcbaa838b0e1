import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ScrollHint} from '../../components/ScrollHint';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale} from '../../constants/tokens';

type WideTableProps = {
  /** Hidden from screen readers: each cell names its own row. */
  labelColumn: ReactNode;
  labelWidth: number;
  /** The least width of `children`. They stretch when the card is wider. */
  minContentWidth: number;
  children: ReactNode;
};

/** A fixed label column beside content that scrolls when it does not fit. */
export function WideTable({
  labelColumn,
  labelWidth,
  minContentWidth,
  children,
}: WideTableProps) {
  const visibleWidth = useLayoutMetrics().cardWidth - labelWidth;
  const isScrollable = minContentWidth > visibleWidth;
  return (
    <View style={styles.table}>
      <View style={styles.columns}>
        <View aria-hidden style={{width: labelWidth}}>
          {labelColumn}
        </View>
        <ScrollView horizontal scrollEnabled={isScrollable}>
          <View style={{width: Math.max(minContentWidth, visibleWidth)}}>
            {children}
          </View>
        </ScrollView>
      </View>
      {isScrollable && (
        <View style={styles.hint}>
          <ScrollHint />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: spacingScale.xs},
  columns: {flexDirection: 'row'},
  hint: {alignItems: 'flex-end'},
});
