import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacingScale} from '../constants/tokens';
import {ButtonRow} from './ButtonRow';
import {useBottomInset} from './usePageContentStyle';
import {usePalette} from './usePalette';

type ActionBarProps = {children: ReactNode};

/** The buttons that stay at the bottom of a screen. */
export function ActionBar({children}: ActionBarProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderTopColor: palette.divider,
          paddingLeft: insets.left + spacingScale.lg,
          paddingRight: insets.right + spacingScale.lg,
          paddingBottom: Math.max(bottomInset, spacingScale.md),
        },
      ]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, paddingTop: spacingScale.md},
});
