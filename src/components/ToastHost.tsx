import {AccessibilityInfo, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {cornerRadius, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {usePalette} from './usePalette';

type ToastType = 'success' | 'error';

const VISIBLE_DURATION_MS: Record<ToastType, number> = {
  success: 2500,
  error: 6000,
};
/** Clears the tab bar and the button above it. */
const BOTTOM_OFFSET = 136;

export function showToast(type: ToastType, title: string, message?: string) {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBLE_DURATION_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

export function ToastHost() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const renderToast: ToastConfig[string] = ({type, text1, text2, isVisible}) =>
    text1 !== undefined && (
      <View
        aria-hidden={!isVisible}
        style={[
          styles.toast,
          {
            backgroundColor: type === 'error' ? palette.loss : palette.text,
            borderColor: palette.page,
          },
        ]}>
        <Icon
          name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color="card"
        />
        <View style={styles.texts}>
          <AppText weight="semiBold" color="card">
            {text1}
          </AppText>
          {text2 !== undefined && (
            <AppText variant="label" color="card">
              {text2}
            </AppText>
          )}
        </View>
      </View>
    );

  return (
    <Toast
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      config={{success: renderToast, error: renderToast}}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: cornerRadius.button,
    // Separates the toast from the header block, which has the same colour.
    borderWidth: 1,
  },
  texts: {flexShrink: 1},
});
