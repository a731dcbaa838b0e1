import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/TextButton';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale} from '../../constants/tokens';

type OfferGuideRowProps = {
  label: string;
  value: string;
  details: readonly string[];
  action: {label: string; onPress: () => void} | null;
  isPrimary?: boolean;
};

export function OfferGuideRow({
  label,
  value,
  details,
  action,
  isPrimary = false,
}: OfferGuideRowProps) {
  const {cardWidth, estimateTextWidth} = useLayoutMetrics();
  const isLarge =
    isPrimary && estimateTextWidth([value], 'figure') <= cardWidth;
  return (
    <View>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          aria-label={`${label}: ${value}`}
          variant={isLarge ? 'figure' : 'heading'}
          style={styles.value}>
          {value}
        </AppText>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {details.map(detail => (
        <AppText key={detail} variant="label" color="secondaryText">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    marginVertical: 2,
  },
  value: {flexShrink: 1},
  action: {alignSelf: 'center', marginVertical: -spacingScale.sm},
});
