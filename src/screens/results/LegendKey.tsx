import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {usePalette} from '../../components/usePalette';
import type {ColorRole} from '../../constants/tokens';

type LegendKeyProps = {color: ColorRole; label: string};

export function LegendKey({color, label}: LegendKeyProps) {
  const palette = usePalette();
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, {backgroundColor: palette[color]}]} />
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10, borderRadius: 3},
  label: {flexShrink: 1},
});
