import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from './usePalette';

type ScreenLayoutProps = {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
};

export function ScreenLayout({header, children, footer}: ScreenLayoutProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {backgroundColor: palette.page}]}>
      {header}
      <View
        style={[
          styles.body,
          {marginLeft: insets.left, marginRight: insets.right},
        ]}>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  // The keyboard toolbar rests below the bottom edge while the keyboard is closed.
  screen: {flex: 1, overflow: 'hidden'},
  body: {flex: 1},
});
