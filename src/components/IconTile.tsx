import {StyleSheet, View} from 'react-native';
import {cornerRadius, toneColors, type Tone} from '../constants/tokens';
import {Icon, type IconName} from './Icon';
import {usePalette} from './usePalette';

type IconTileProps = {name: IconName; tone?: Tone};

export function IconTile({name, tone = 'accent'}: IconTileProps) {
  const palette = usePalette();
  const {text, tint} = toneColors[tone];
  return (
    <View style={[styles.tile, {backgroundColor: palette[tint]}]}>
      <Icon name={name} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: cornerRadius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
