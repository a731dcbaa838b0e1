import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {fontFamilies, MIN_TOUCH_SIZE, textStyles} from '../../constants/tokens';
import {usePalette} from '../usePalette';

type AppTextInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** A borderless input in the app's font and colours. */
export function AppTextInput({style, ...inputProps}: AppTextInputProps) {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={textStyles.heading.maxScale}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      style={[styles.input, {color: palette.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: textStyles.heading.fontSize,
  },
});
