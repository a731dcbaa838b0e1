import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {FigureText} from './FigureText';
import {TouchTarget} from './TouchTarget';

export type MetricItem = {
  label: string;
  value: string;
  note?: string | null;
  onPress?: () => void;
};

type MetricValueProps = MetricItem & {isOnHeader: boolean};

/** A figure beneath its label. */
export function MetricValue({
  label,
  value,
  note,
  onPress,
  isOnHeader,
}: MetricValueProps) {
  // In a card, figures share a baseline even when a label wraps. On the header
  // block they align at the top, because a note can follow.
  const style = [styles.metric, isOnHeader && styles.topAligned];
  const content = (
    <>
      <AppText
        variant="caption"
        color={isOnHeader ? 'headerSecondaryText' : 'secondaryText'}>
        {label}
      </AppText>
      <FigureText variant="heading" color={isOnHeader ? 'headerText' : 'text'}>
        {value}
      </FigureText>
      {note && (
        <AppText
          variant="caption"
          color={isOnHeader ? 'headerCaution' : 'caution'}>
          {note}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <TouchTarget
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      accessibilityHint="Explains this figure"
      onPress={onPress}
      style={style}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: {flexGrow: 1, justifyContent: 'flex-end', gap: 2},
  topAligned: {justifyContent: 'flex-start'},
});
