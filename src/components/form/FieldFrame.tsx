import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  cornerRadius,
  spacingScale,
  type ColorRole,
} from '../../constants/tokens';
import {AppText} from '../AppText';
import {useAnnouncement} from '../useAnnouncement';
import {usePalette} from '../usePalette';

type FieldFrameProps = {
  label: string;
  isRequired?: boolean;
  isFocused: boolean;
  isEstimate?: boolean;
  error?: string;
  hint?: string;
  /** The input and its affixes. */
  children: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export const FIELD_PADDING = spacingScale.md;

/** The label, border, and error or hint of a field. */
export function FieldFrame({
  label,
  isRequired = false,
  isFocused,
  isEstimate = false,
  error,
  hint,
  children,
  footer,
  style,
}: FieldFrameProps) {
  const palette = usePalette();
  useAnnouncement(error === undefined ? null : `${label}: ${error}`);

  const hasError = error !== undefined;
  const restingColor: ColorRole = isFocused ? 'accent' : 'fieldBorder';
  const borderWidth = hasError || isFocused ? 2 : 1;
  const message = error ?? hint;

  return (
    <View style={[styles.field, style]}>
      {/* The input carries the same label for screen readers. */}
      <AppText aria-hidden variant="label" weight="semiBold">
        {label}
        {isRequired && (
          <AppText variant="label" weight="semiBold" color="accent">
            {'\u00A0*'}
          </AppText>
        )}
      </AppText>
      <View
        style={[
          styles.box,
          {
            borderWidth,
            borderColor: palette[hasError ? 'loss' : restingColor],
            borderStyle: isEstimate && !isFocused ? 'dashed' : 'solid',
            // Keeps the content still when the border thickens.
            paddingHorizontal: FIELD_PADDING - borderWidth,
            paddingVertical: 2 - borderWidth,
          },
        ]}>
        {children}
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={hasError ? 'loss' : 'secondaryText'}>
          {message}
        </AppText>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacingScale.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    borderRadius: cornerRadius.field,
  },
});
