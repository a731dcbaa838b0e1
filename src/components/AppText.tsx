import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  fontFamilies,
  textStyles,
  type ColorRole,
  type FontWeightName,
  type TextVariant,
} from '../constants/tokens';
import {usePalette} from './usePalette';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const token = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={token.maxScale}
      style={[
        {
          color: palette[color],
          fontFamily: fontFamilies[weight ?? token.weight],
          fontSize: token.fontSize,
          lineHeight: token.lineHeight,
          textAlign: align,
        },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
