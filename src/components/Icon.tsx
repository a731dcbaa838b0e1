import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ColorRole} from '../constants/tokens';
import {usePalette} from './usePalette';

export type IconName = IoniconsIconName;

type IconProps = {name: IconName; color: ColorRole; size?: number};

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, color, size = 20}: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
