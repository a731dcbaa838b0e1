import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {HeaderBlock} from './HeaderBlock';
import {HEADER_TEXT_MAX_SCALE, HeaderButton} from './HeaderButton';

type NavigationHeaderProps = {
  title: string;
  subtitle?: string;
  /** Replaces the back chevron with a word, such as "Cancel". */
  backLabel?: string;
  actions?: ReactNode;
  /** Stays below the bar, inside the header block. */
  children?: ReactNode;
};

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  subtitle,
  backLabel,
  actions,
  children,
}: NavigationHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderBlock>
      <View style={styles.bar}>
        <View style={[styles.side, !backLabel && styles.chevron]}>
          <HeaderButton
            label={backLabel ?? 'Back'}
            icon={backLabel ? undefined : 'chevron-back'}
            onPress={() => navigation.goBack()}
          />
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            weight="semiBold"
            color="headerText"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_TEXT_MAX_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="headerCaution"
              align="center"
              maxFontSizeMultiplier={HEADER_TEXT_MAX_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      {children}
    </HeaderBlock>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  side: {flexGrow: 1, minWidth: 88, flexDirection: 'row'},
  chevron: {minWidth: 104, marginLeft: -spacingScale.lg},
  actions: {justifyContent: 'flex-end'},
  titles: {flexShrink: 1},
});
