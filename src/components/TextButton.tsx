import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  spacingScale,
  type ColorRole,
  type TextVariant,
} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TouchTarget} from './TouchTarget';
import {usePalette} from './usePalette';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorRole;
  variant?: TextVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'accent',
  variant = 'body',
  isDisabled = false,
  isBusy = false,
  style,
}: TextButtonProps) {
  const palette = usePalette();
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      isBusy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}>
      {isBusy && (
        <ActivityIndicator aria-label="Working" color={palette[color]} />
      )}
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText
        variant={variant}
        weight="semiBold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  label: {flexShrink: 1},
});
