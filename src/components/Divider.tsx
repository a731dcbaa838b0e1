import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorRole} from '../constants/tokens';
import {usePalette} from './usePalette';

type DividerProps = {color?: ColorRole; style?: StyleProp<ViewStyle>};

export function Divider({color = 'divider', style}: DividerProps) {
  const palette = usePalette();
  return <View style={[{height: 1, backgroundColor: palette[color]}, style]} />;
}
