import {StyleSheet, View} from 'react-native';
import {
  cornerRadius,
  spacingScale,
  toneColors,
  type ColorRole,
  type Tone,
} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {usePalette} from './usePalette';

type BadgeProps = {
  label: string;
  tone: Tone;
  icon?: IconName;
  isOnHeader?: boolean;
};

const HEADER_TEXT_COLORS: Record<Tone, ColorRole> = {
  accent: 'headerAction',
  caution: 'headerCaution',
  loss: 'headerLoss',
  neutral: 'headerSecondaryText',
};

export function Badge({label, tone, icon, isOnHeader = false}: BadgeProps) {
  const palette = usePalette();
  const text = isOnHeader ? HEADER_TEXT_COLORS[tone] : toneColors[tone].text;
  const tint = isOnHeader ? 'headerControl' : toneColors[tone].tint;
  return (
    <View style={[styles.badge, {backgroundColor: palette[tint]}]}>
      {icon && <Icon name={icon} color={text} size={14} />}
      <AppText
        variant="caption"
        weight="semiBold"
        color={text}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: cornerRadius.button,
  },
  label: {flexShrink: 1},
});
