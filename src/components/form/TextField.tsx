import {memo, useState} from 'react';
import {StyleSheet, type TextInputProps} from 'react-native';
import {fontFamilies, spacingScale, textStyles} from '../../constants/tokens';
import {AppTextInput} from './AppTextInput';
import {FieldFrame} from './FieldFrame';

type TextFieldProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'placeholder'
  | 'multiline'
  | 'autoCapitalize'
  | 'autoCorrect'
> & {label: string; error?: string; hint?: string};

export const TextField = memo(function TextField({
  label,
  error,
  hint,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isFocused={isFocused} error={error} hint={hint}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingTop: spacingScale.md,
    paddingBottom: spacingScale.md,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    textAlignVertical: 'top',
  },
});
