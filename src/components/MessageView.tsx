import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  cornerRadius,
  spacingScale,
  toneColors,
  type Tone,
} from '../constants/tokens';
import {AppLogo} from './AppLogo';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {usePalette} from './usePalette';

type MessageViewProps = {
  title: string;
  message: string;
  /** The app's logo when absent. */
  icon?: IconName;
  tone?: Tone;
  /** Shown at the top, above the centred message. */
  banner?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, error or success state that fills its parent. */
export function MessageView({
  title,
  message,
  icon,
  tone = 'accent',
  banner,
  children,
}: MessageViewProps) {
  const palette = usePalette();
  const {text, tint} = toneColors[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      {banner}
      <View style={styles.content}>
        {icon ? (
          <View style={[styles.circle, {backgroundColor: palette[tint]}]}>
            <Icon name={icon} color={text} size={36} />
          </View>
        ) : (
          <AppLogo />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="figure" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, padding: spacingScale.lg},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.lg,
    padding: spacingScale.lg,
  },
  circle: {
    width: 72,
    height: 72,
    borderRadius: cornerRadius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {alignSelf: 'stretch', gap: spacingScale.sm},
  actions: {
    alignSelf: 'stretch',
    gap: spacingScale.md,
    marginTop: spacingScale.sm,
  },
});
