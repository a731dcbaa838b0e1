import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureText} from '../../components/FigureText';
import {TextButton} from '../../components/TextButton';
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
  return (
    <View>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <FigureText
          aria-label={`${label}: ${value}`}
          variant={isPrimary ? 'figure' : 'heading'}
          style={styles.value}>
          {value}
        </FigureText>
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
