import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {cornerRadius, spacingScale, type ColorRole} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TouchTarget} from './TouchTarget';
import {usePalette} from './usePalette';

type ButtonVariant = 'primary' | 'secondary' | 'warning' | 'destructive';

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill: ColorRole; border: ColorRole; text: ColorRole}
> = {
  primary: {fill: 'accent', border: 'accent', text: 'onAccent'},
  secondary: {fill: 'card', border: 'divider', text: 'text'},
  warning: {fill: 'card', border: 'divider', text: 'loss'},
  destructive: {fill: 'loss', border: 'loss', text: 'onAccent'},
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const {fill, border, text} = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={label}
      isBusy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: palette[fill], borderColor: palette[border]},
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={palette[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText
        variant="heading"
        weight="semiBold"
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacingScale.sm,
    borderRadius: cornerRadius.button,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
