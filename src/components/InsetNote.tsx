import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {usePalette} from './usePalette';

type InsetNoteProps = {children: ReactNode};

/** A line of secondary text on a tinted strip inside a card. */
export function InsetNote({children}: InsetNoteProps) {
  const palette = usePalette();
  return (
    <View style={[styles.note, {backgroundColor: palette.page}]}>
      <AppText variant="label" color="secondaryText">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadius.field,
  },
});
