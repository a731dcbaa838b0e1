import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, MIN_TOUCH_SIZE, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {TouchTarget} from './TouchTarget';
import {useLayoutMetrics} from './useLayoutMetrics';
import {usePalette} from './usePalette';

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
};

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

const SEGMENT_GAP = 6;

/** Segments of equal width inside a card, on as few equal rows as fit. */
function SegmentedControlView<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const {cardWidth, estimateTextWidth} = useLayoutMetrics();
  // A label may wrap between words, so its longest word sets the minimum width.
  const words = options.flatMap(option => option.label.split(' '));
  const minWidth = Math.max(
    MIN_TOUCH_SIZE,
    estimateTextWidth(words, 'label') + spacingScale.sm,
  );
  const maxColumnCount = Math.max(
    1,
    Math.floor((cardWidth + SEGMENT_GAP) / (minWidth + SEGMENT_GAP)),
  );
  const rowCount = Math.ceil(options.length / maxColumnCount);
  const columnCount = Math.ceil(options.length / rowCount);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <View
            key={option.value}
            style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>
            <TouchTarget
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[
                styles.segment,
                {backgroundColor: isSelected ? palette.text : palette.page},
              ]}>
              <AppText
                variant="label"
                weight="semiBold"
                align="center"
                color={isSelected ? 'card' : 'secondaryText'}>
                {option.label}
              </AppText>
            </TouchTarget>
          </View>
        );
      })}
    </View>
  );
}

export const SegmentedControl = memo(
  SegmentedControlView,
) as typeof SegmentedControlView;

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', margin: -SEGMENT_GAP / 2},
  cell: {padding: SEGMENT_GAP / 2},
  segment: {
    flexGrow: 1,
    padding: spacingScale.xs,
    borderRadius: cornerRadius.field,
  },
});
