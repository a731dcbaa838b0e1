import {memo, useEffect, useRef, useState} from 'react';
import {Pressable, StyleSheet, type TextInput} from 'react-native';
import {formatEntryText, type FieldEntry} from '../../domain/fieldEntry';
import type {FieldUnit, NumericInputType} from '../../domain/inputFields';
import {
  FIELD_UNIT_TEXTS,
  groupDigits,
  replaceMultiplier,
  toggleSign,
} from '../../utils/fieldText';
import {AppText} from '../AppText';
import {useLayoutMetrics} from '../useLayoutMetrics';
import {usePalette} from '../usePalette';
import {AppTextInput} from './AppTextInput';
import {EstimateActions} from './EstimateActions';
import {FIELD_PADDING, FieldFrame} from './FieldFrame';
import {FIELD_GAP} from './FieldGrid';
import {useMultiplierTarget} from './MultiplierContext';
import {SIGN_BUTTON_WIDTH, SignButton} from './SignButton';

/** Each callback receives `fieldKey`, so that one function serves every field. */
type NumberFieldProps<Key> = {
  fieldKey: Key;
  label: string;
  unit: FieldUnit;
  inputType: NumericInputType;
  entry: FieldEntry;
  currencySymbol: string;
  onChangeText: (fieldKey: Key, text: string) => void;
  onBlur: (fieldKey: Key) => void;
  isRequired?: boolean;
  error?: string;
  hint?: string;
  /** Ungrouped digits, or a word. */
  placeholder?: string;
  isEstimate?: boolean;
  onConfirmEstimate?: (fieldKey: Key) => void;
  onUpdateEstimate?: () => void;
  /** Focuses the input when it becomes true. */
  requestsFocus?: boolean;
};

const MIN_HALF_WIDTH = 140;
/** An input cannot take focus until its screen has slid into view. */
const SCREEN_TRANSITION_MS = 500;

function NumberFieldView<Key>({
  fieldKey,
  label,
  unit,
  inputType,
  entry,
  currencySymbol,
  onChangeText,
  onBlur,
  isRequired = false,
  error,
  hint,
  placeholder = '',
  isEstimate = false,
  onConfirmEstimate,
  onUpdateEstimate,
  requestsFocus = false,
}: NumberFieldProps<Key>) {
  const palette = usePalette();
  const {cardWidth, textScale, estimateTextWidth, getFittingScale} =
    useLayoutMetrics();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState<{start: number; end: number}>();

  const {text, amount} = entry;
  const isMoney = inputType === 'money';
  const hasSignButton = unit === 'percentPerYear';
  const prefix = isMoney ? currencySymbol : '';
  const {suffix, spokenUnit} = FIELD_UNIT_TEXTS[unit];
  const groupedText = amount === null ? text : groupDigits(text);
  const groupedPlaceholder = groupDigits(placeholder);
  const groupedAmount =
    amount === null ? null : groupDigits(formatEntryText(amount, inputType));

  useEffect(() => {
    if (requestsFocus) {
      const timerId = setTimeout(
        () => inputRef.current?.focus(),
        SCREEN_TRANSITION_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [requestsFocus]);

  // A controlled selection pins the caret, so it lasts for one frame only.
  useEffect(() => {
    if (selection !== undefined) {
      const frameId = requestAnimationFrame(() => setSelection(undefined));
      return () => cancelAnimationFrame(frameId);
    }
  }, [selection]);

  useMultiplierTarget(isFocused && isMoney, multiplier =>
    onChangeText(fieldKey, replaceMultiplier(text, multiplier)),
  );

  const halfWidth = Math.floor((cardWidth - FIELD_GAP) / 2);
  const prefixWidth = estimateTextWidth([prefix], 'body');
  const contentWidth =
    estimateTextWidth([groupedAmount ?? text, groupedPlaceholder], 'heading') +
    prefixWidth +
    estimateTextWidth([suffix], 'caption') +
    (hasSignButton ? SIGN_BUTTON_WIDTH : 0) +
    2 * FIELD_PADDING;
  const fitsHalfWidth =
    halfWidth >= Math.max(contentWidth, MIN_HALF_WIDTH * textScale);
  // On a full row that is still too narrow, the unit moves beneath the field.
  const fitsSuffix = contentWidth <= cardWidth;
  const restingHint = fitsSuffix ? hint : (hint ?? spokenUnit);
  const showsParsedAmount = isFocused && isMoney && groupedAmount !== null;

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      isFocused={isFocused}
      isEstimate={isEstimate}
      error={error}
      hint={showsParsedAmount ? `${prefix}${groupedAmount}` : restingHint}
      style={{width: fitsHalfWidth ? halfWidth : '100%'}}
      footer={
        onConfirmEstimate && (
          <EstimateActions
            fieldLabel={label}
            onConfirm={() => onConfirmEstimate(fieldKey)}
            onUpdate={onUpdateEstimate}
          />
        )
      }>
      {hasSignButton && (
        <SignButton
          fieldLabel={label}
          onPress={() => onChangeText(fieldKey, toggleSign(text))}
        />
      )}
      {isMoney && (
        <AppText aria-hidden color="secondaryText">
          {prefix}
        </AppText>
      )}
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={[error, spokenUnit, isRequired && 'Required']
          .filter(Boolean)
          .join('. ')}
        inputMode={inputType === 'integer' ? 'numeric' : 'decimal'}
        autoCorrect={false}
        maxFontSizeMultiplier={getFittingScale(
          groupedText,
          'heading',
          cardWidth - prefixWidth - 2 * FIELD_PADDING,
        )}
        value={isFocused ? text : groupedText}
        placeholder={groupedPlaceholder}
        selection={selection}
        onFocus={() => {
          setIsFocused(true);
          // Not selectTextOnFocus: on Android it selects all again when the
          // field widens during typing.
          setSelection({start: 0, end: text.length});
        }}
        onChangeText={typedText => {
          setSelection(undefined);
          onChangeText(fieldKey, typedText);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur(fieldKey);
        }}
        style={isEstimate && {color: palette.secondaryText}}
      />
      {suffix !== '' && fitsSuffix && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.suffix}>
          <AppText variant="caption" color="secondaryText">
            {suffix}
          </AppText>
        </Pressable>
      )}
    </FieldFrame>
  );
}

/** Memoized, so that a keystroke renders only the edited field. */
export const NumberField = memo(NumberFieldView) as typeof NumberFieldView;

const styles = StyleSheet.create({
  suffix: {alignSelf: 'stretch', justifyContent: 'center'},
});
