import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Says that a table continues sideways. */
export function ScrollHint() {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="swap-horizontal" color="secondaryText" size={14} />
      <AppText
        variant="tableCaption"
        color="secondaryText"
        style={styles.label}>
        Swipe for more
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs},
  label: {flexShrink: 1},
});
