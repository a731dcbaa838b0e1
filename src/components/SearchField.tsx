import {StyleSheet, View} from 'react-native';
import {
  COMPACT_TEXT_MAX_SCALE,
  cornerRadius,
  spacingScale,
} from '../constants/tokens';
import {AppTextInput} from './form/AppTextInput';
import {Icon} from './Icon';
import {TouchTarget} from './TouchTarget';
import {usePalette} from './usePalette';

type SearchFieldProps = {query: string; onChange: (query: string) => void};

export function SearchField({query, onChange}: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.field,
        {backgroundColor: palette.card, borderColor: palette.fieldBorder},
      ]}>
      <Icon name="search" color="secondaryText" size={18} />
      <AppTextInput
        aria-label="Search deals"
        placeholder="Name or notes"
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <TouchTarget
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}>
          <Icon name="close-circle" color="secondaryText" />
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingLeft: spacingScale.md,
    borderRadius: cornerRadius.field,
    borderWidth: 1,
  },
  clearButton: {alignItems: 'center'},
});
