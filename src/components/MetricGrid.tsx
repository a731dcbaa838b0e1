import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../constants/tokens';
import {MetricValue, type MetricItem} from './MetricValue';
import {useLayoutMetrics} from './useLayoutMetrics';

type MetricGridProps = {
  items: readonly MetricItem[];
  /** The grid spans the page's width on the header block, and a card's otherwise. */
  isOnHeader?: boolean;
  maxColumnCount?: number;
};

const MIN_COLUMN_WIDTH = 104;

/** Figures in `maxColumnCount` columns, or fewer when the widest does not fit. */
export function MetricGrid({
  items,
  isOnHeader = false,
  maxColumnCount = 3,
}: MetricGridProps) {
  const {pageWidth, cardWidth, textScale, estimateTextWidth} =
    useLayoutMetrics();
  // A figure can wrap only at an ordinary space.
  const words = items.flatMap(item => item.value.split(' '));
  const minWidth = Math.max(
    MIN_COLUMN_WIDTH * textScale,
    estimateTextWidth(words, 'heading') + spacingScale.xs,
  );
  const fittingCount = Math.floor(
    (isOnHeader ? pageWidth : cardWidth) / minWidth,
  );
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));

  return (
    <View style={styles.grid}>
      {items.map(item => (
        <View
          key={item.label}
          style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>
          <MetricValue {...item} isOnHeader={isOnHeader} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacingScale.md},
  cell: {paddingRight: spacingScale.xs},
});
