import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {TouchTarget} from '../../components/TouchTarget';
import {spacingScale} from '../../constants/tokens';

type SettingsRowProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  accessory?: ReactNode;
  /** False for a row that acts in place. */
  opensScreen?: boolean;
  isDisabled?: boolean;
};

export function SettingsRow({
  icon,
  label,
  onPress,
  description,
  accessory,
  opensScreen = true,
  isDisabled = false,
}: SettingsRowProps) {
  return (
    <TouchTarget disabled={isDisabled} onPress={onPress} style={styles.row}>
      <IconTile name={icon} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText weight="medium">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
      {opensScreen && (
        <Icon name="chevron-forward" color="secondaryText" size={18} />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.sm + 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
  },
  texts: {flexShrink: 1},
});
