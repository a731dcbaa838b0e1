import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {HeaderBlock} from './HeaderBlock';

type TitleHeaderProps = {
  title: ReactNode;
  subtitle: string;
  action?: ReactNode;
};

/** The large header of a tab. */
export function TitleHeader({title, subtitle, action}: TitleHeaderProps) {
  return (
    <HeaderBlock>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="headerText">
            {title}
          </AppText>
          <AppText
            variant="label"
            color="headerSecondaryText"
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
    </HeaderBlock>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingTop: spacingScale.md,
    paddingBottom: spacingScale.lg,
  },
  titles: {flex: 1},
});
