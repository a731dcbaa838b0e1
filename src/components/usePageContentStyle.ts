import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacingScale} from '../constants/tokens';

/** Returns the bottom inset, or 0 inside a tab, whose tab bar covers it. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return isInsideTab ? 0 : bottom;
}

/** Returns the margins and card spacing of a scrolling page. */
export function usePageContentStyle(hasFooter = false): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: spacingScale.md,
    padding: spacingScale.lg,
    paddingBottom: spacingScale.lg + (hasFooter ? 0 : bottomInset),
  };
}
