import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {cornerRadius, MIN_TOUCH_SIZE, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {usePalette} from './usePalette';

type BottomSheetProps = {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
};

const sheetEntrance = FadeInDown.duration(200);

/**
 * Open while mounted. The modal has no native animation, so that it closes
 * quickly: see runAfterSheetCloses.
 */
export function BottomSheet({
  title,
  message,
  onClose,
  children,
}: BottomSheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // An opened file can push a screen at any time; the sheet must not cover it.
  const isScreenFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <View style={[styles.scrim, {backgroundColor: palette.scrim}]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[styles.dismissArea, {minHeight: insets.top + MIN_TOUCH_SIZE}]}
        />
        <Animated.View
          entering={sheetEntrance}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {backgroundColor: palette.card}]}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.content,
              {
                paddingLeft: insets.left + spacingScale.lg,
                paddingRight: insets.right + spacingScale.lg,
                paddingBottom: Math.max(insets.bottom, spacingScale.lg),
              },
            ]}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondaryText" align="center">
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1},
  dismissArea: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
  },
  content: {gap: spacingScale.lg, paddingTop: spacingScale.xl},
  titles: {gap: spacingScale.xs},
});
