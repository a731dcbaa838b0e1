import {StyleSheet, View} from 'react-native';
import {KeyboardToolbar} from 'react-native-keyboard-controller';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import {AppText} from '../AppText';
import {TouchTarget} from '../TouchTarget';
import {usePalette} from '../usePalette';
import type {MultiplierSuffix, MultiplierTarget} from './MultiplierContext';

type FormToolbarProps = {multiplierTarget: MultiplierTarget | null};

const MULTIPLIERS: {suffix: MultiplierSuffix; label: string}[] = [
  {suffix: 'K', label: 'Thousand'},
  {suffix: 'M', label: 'Million'},
];

/** Previous, next and Done above the keyboard, and K and M for a money field. */
export function FormToolbar({multiplierTarget}: FormToolbarProps) {
  const palette = usePalette();
  const colors = {
    primary: palette.accent,
    disabled: palette.fieldBorder,
    background: palette.card,
    ripple: palette.accentTint,
  };
  return (
    <KeyboardToolbar theme={{light: colors, dark: colors}}>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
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
      <KeyboardToolbar.Done />
    </KeyboardToolbar>
  );
}

const styles = StyleSheet.create({
  multipliers: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacingScale.lg,
  },
});
