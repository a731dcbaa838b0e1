import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  cornerRadius,
  spacingScale,
  toneColors,
  type Tone,
} from '../constants/tokens';
import {bindMinusSigns} from '../utils/lineBreaks';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {usePalette} from './usePalette';

export type Notice = {title: string; message: string};

type NoticeCardProps = {
  notices: readonly Notice[];
  tone?: Tone;
  icon?: IconName;
  /** Text buttons, shown below the last notice. */
  children?: ReactNode;
};

const ICON_SIZE = 20;

export function NoticeCard({
  notices,
  tone = 'caution',
  icon = 'alert-circle',
  children,
}: NoticeCardProps) {
  const palette = usePalette();
  const {text, tint} = toneColors[tone];
  return (
    <View style={[styles.card, {backgroundColor: palette[tint]}]}>
      {notices.map(({title, message}) => (
        <View key={title} accessible style={styles.notice}>
          <Icon name={icon} color={text} size={ICON_SIZE} />
          <View style={styles.texts}>
            <AppText weight="semiBold">{title}</AppText>
            <AppText variant="label" color="secondaryText">
              {bindMinusSigns(message)}
            </AppText>
          </View>
        </View>
      ))}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: cornerRadius.card,
  },
  notice: {flexDirection: 'row', gap: spacingScale.sm},
  texts: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xl,
    marginLeft: ICON_SIZE + spacingScale.sm,
    marginTop: -spacingScale.md,
    marginBottom: -spacingScale.sm,
  },
});
