import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../../constants/tokens';
import {AppText} from '../AppText';
import {TouchTarget} from '../TouchTarget';
import {usePalette} from '../usePalette';
import {FIELD_PADDING} from './FieldFrame';

type SignButtonProps = {fieldLabel: string; onPress: () => void};

/** The width that the button takes from the field's content. */
export const SIGN_BUTTON_WIDTH = 34;

/** The iPhone's decimal keypad has no minus key. */
export function SignButton({fieldLabel, onPress}: SignButtonProps) {
  const palette = usePalette();
  return (
    <TouchTarget
      aria-label={`Change sign of ${fieldLabel.toLowerCase()}`}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.key, {backgroundColor: palette.page}]}>
        <AppText weight="semiBold" allowFontScaling={false}>
          ±
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', marginLeft: 2 - FIELD_PADDING},
  key: {
    width: spacingScale.xxl,
    height: spacingScale.xxl,
    borderRadius: spacingScale.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
