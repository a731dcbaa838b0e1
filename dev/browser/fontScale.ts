import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** What `forwardRef` returns, as react-native-web's text components are. */
type TextComponent = {render: (props: TextProps, ref: unknown) => ReactNode};

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  if (!allowFontScaling) {
    return props;
  }
  // As on a phone, a `maxFontSizeMultiplier` of 0 means no maximum.
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [style, scaledStyle]};
}

/**
 * Emulates the system text size, which react-native-web fixes at 1. Call it
 * before the first render. The scale is linear, as on iOS.
 */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const {render} = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
