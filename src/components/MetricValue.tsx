import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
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
  const content = (
    <>
      <AppText
        variant="caption"
        color={isOnHeader ? 'headerSecondaryText' : 'secondaryText'}>
        {label}
      </AppText>
      <AppText variant="heading" color={isOnHeader ? 'headerText' : 'text'}>
        {value}
      </AppText>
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
      style={styles.metric}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible style={styles.metric}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: {justifyContent: 'flex-start', gap: 2},
});
