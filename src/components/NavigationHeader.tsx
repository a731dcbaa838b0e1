import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {HeaderBlock} from './HeaderBlock';
import {HeaderButton} from './HeaderButton';
import {useLayoutMetrics} from './useLayoutMetrics';

type NavigationHeaderProps = {
  title: string;
  subtitle?: string;
  /** Replaces the back chevron with a word, such as "Cancel". */
  backLabel?: string;
  actions?: ReactNode;
  /** Stays below the bar, inside the header block. */
  children?: ReactNode;
};

/** The room that the widest action needs. */
const SIDE_WIDTH = 108;

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  subtitle,
  backLabel,
  actions,
  children,
}: NavigationHeaderProps) {
  const navigation = useNavigation();
  const {pageWidth, textScale, estimateTextWidth} = useLayoutMetrics();
  // A title too long to centre on the screen takes all the room between the sides.
  const isCentered =
    estimateTextWidth([title], 'heading') + 2 * SIDE_WIDTH * textScale <=
    pageWidth;
  const sideStyle = [styles.side, isCentered && styles.flexible];
  return (
    <HeaderBlock>
      <View style={styles.bar}>
        <View style={sideStyle}>
          <View style={!backLabel && styles.chevron}>
            <HeaderButton
              label={backLabel ?? 'Back'}
              icon={backLabel ? undefined : 'chevron-back'}
              onPress={() => navigation.goBack()}
            />
          </View>
        </View>
        <View style={!isCentered && styles.flexible}>
          <AppText
            role="heading"
            variant="heading"
            weight="semiBold"
            color="headerText"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="headerCaution"
              align="center"
              maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={[sideStyle, styles.actions]}>{actions}</View>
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
    gap: spacingScale.sm,
  },
  side: {minWidth: spacingScale.xxl, flexDirection: 'row'},
  flexible: {flex: 1},
  chevron: {marginLeft: -spacingScale.lg},
  actions: {justifyContent: 'flex-end'},
});
