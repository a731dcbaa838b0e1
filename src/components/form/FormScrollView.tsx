import {useState, type ReactNode, type Ref} from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {usePageContentStyle} from '../usePageContentStyle';
import {FormToolbar} from './FormToolbar';
import {MultiplierContext, type MultiplierTarget} from './MultiplierContext';

type FormScrollViewProps = {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** The toolbar, plus the error or hint beneath the focused field. */
const KEYBOARD_CLEARANCE = 112;

/** Keeps the focused field above the keyboard. It must reach the screen's bottom edge. */
export function FormScrollView({children, ref}: FormScrollViewProps) {
  const [multiplierTarget, setMultiplierTarget] =
    useState<MultiplierTarget | null>(null);
  return (
    <MultiplierContext value={setMultiplierTarget}>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePageContentStyle()}>
        {children}
      </KeyboardAwareScrollView>
      <FormToolbar multiplierTarget={multiplierTarget} />
    </MultiplierContext>
  );
}
