import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TouchTarget} from '../../components/TouchTarget';
import {usePalette} from '../../components/usePalette';
import {cornerRadius, spacingScale} from '../../constants/tokens';
import type {Plan} from '../../services/BillingService';

type PlanOptionProps = {plan: Plan; isSelected: boolean; onSelect: () => void};

export function PlanOption({plan, isSelected, onSelect}: PlanOptionProps) {
  const palette = usePalette();
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      aria-label={`${plan.title}, ${plan.price} a ${plan.period}`}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: isSelected ? palette.accentTint : palette.card,
          borderColor: isSelected ? palette.accent : palette.divider,
        },
      ]}>
      <View style={styles.titleRow}>
        <AppText weight="semiBold" style={styles.title}>
          {plan.title}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
      </View>
      <View style={styles.priceRow}>
        <AppText variant="figure">{plan.price}</AppText>
        <AppText variant="label" color="secondaryText">
          / {plan.period}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    padding: spacingScale.md,
    borderRadius: cornerRadius.button,
    borderWidth: 2,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs},
  title: {flex: 1},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacingScale.xs,
  },
});
