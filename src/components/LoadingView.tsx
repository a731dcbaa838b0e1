import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {usePalette} from './usePalette';

type LoadingViewProps = {label: string};

export function LoadingView({label}: LoadingViewProps) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        color={palette.accent}
      />
      <AppText aria-hidden color="secondaryText" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.xl,
  },
});
