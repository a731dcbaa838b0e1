import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacingScale} from '../constants/tokens';
import {usePalette} from './usePalette';

type HeaderBlockProps = {children: ReactNode};

/** The dark green area that extends under the status bar. */
export function HeaderBlock({children}: HeaderBlockProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: palette.header,
        paddingTop: insets.top,
        paddingLeft: insets.left + spacingScale.lg,
        paddingRight: insets.right + spacingScale.lg,
      }}>
      {children}
    </View>
  );
}
