import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {cornerRadius, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {usePalette} from './usePalette';

type SectionCardProps = {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

// Reanimated skips this animation when the system asks for reduced motion.
const cardEntrance = FadeIn.duration(240);

export function SectionCard({
  title,
  accessory,
  children,
  style,
}: SectionCardProps) {
  const palette = usePalette();
  return (
    <Animated.View
      entering={cardEntrance}
      style={[
        styles.card,
        {backgroundColor: palette.card, borderColor: palette.divider},
        style,
      ]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
  },
  title: {flexShrink: 1},
});
