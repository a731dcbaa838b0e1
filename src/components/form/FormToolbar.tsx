import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardToolbar,
  type KeyboardToolbarProps,
} from 'react-native-keyboard-controller';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {TouchTarget} from '../TouchTarget';
import {usePalette} from '../usePalette';
import type {MultiplierSuffix, MultiplierTarget} from './MultiplierContext';

type FormToolbarProps = {multiplierTarget: MultiplierTarget | null};

const MULTIPLIERS: {suffix: MultiplierSuffix; label: string}[] = [
  {suffix: 'K', label: 'Thousand'},
  {suffix: 'M', label: 'Million'},
];

/** Replaces the library's buttons, which are below the minimum touch size. */
const ToolbarButton: KeyboardToolbarProps['button'] = ({
  accessibilityLabel,
  accessibilityHint,
  disabled,
  onPress,
  style,
  children,
}) => (
  <TouchTarget
    aria-label={accessibilityLabel}
    accessibilityHint={accessibilityHint}
    disabled={disabled}
    onPress={onPress}
    style={[style, styles.button]}>
    {children}
  </TouchTarget>
);

/** Previous, next and Done above the keyboard, and K and M for a money field. */
export const FormToolbar = memo(function FormToolbar({
  multiplierTarget,
}: FormToolbarProps) {
  const palette = usePalette();
  const colors = {
    primary: palette.accent,
    disabled: palette.fieldBorder,
    background: palette.card,
    ripple: palette.accentTint,
  };
  return (
    <KeyboardToolbar theme={{light: colors, dark: colors}}>
      <KeyboardToolbar.Prev button={ToolbarButton}>
        <Icon name="chevron-up" color="accent" size={24} />
      </KeyboardToolbar.Prev>
      <KeyboardToolbar.Next button={ToolbarButton}>
        <Icon name="chevron-down" color="accent" size={24} />
      </KeyboardToolbar.Next>
      <KeyboardToolbar.Content>
        <View style={styles.multipliers}>
          {multiplierTarget &&
            MULTIPLIERS.map(({suffix, label}) => (
              <TouchTarget
                key={suffix}
                aria-label={label}
                onPress={() => multiplierTarget.applySuffix(suffix)}>
                <AppText
                  variant="heading"
                  color="accent"
                  align="center"
                  maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
                  {suffix}
                </AppText>
              </TouchTarget>
            ))}
        </View>
      </KeyboardToolbar.Content>
      <KeyboardToolbar.Done button={ToolbarButton}>
        <AppText
          weight="semiBold"
          color="accent"
          maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          Done
        </AppText>
      </KeyboardToolbar.Done>
    </KeyboardToolbar>
  );
});

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
  multipliers: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacingScale.lg,
  },
});
