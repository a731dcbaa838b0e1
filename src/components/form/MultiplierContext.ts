import {createContext, useContext, useEffect, useRef} from 'react';

export type MultiplierSuffix = 'K' | 'M';

/** The focused money field, to which the keyboard toolbar's K and M apply. */
export type MultiplierTarget = {
  applySuffix: (suffix: MultiplierSuffix) => void;
};

type SetMultiplierTarget = (
  update: (current: MultiplierTarget | null) => MultiplierTarget | null,
) => void;

export const MultiplierContext = createContext<SetMultiplierTarget | null>(
  null,
);

/** Gives `applySuffix` to the enclosing form's toolbar while `isActive`. */
export function useMultiplierTarget(
  isActive: boolean,
  applySuffix: MultiplierTarget['applySuffix'],
): void {
  const setTarget = useContext(MultiplierContext);
  if (setTarget === null) {
    throw new Error('useMultiplierTarget requires a FormScrollView ancestor');
  }
  // A ref, so that a keystroke does not render the toolbar.
  const applySuffixRef = useRef(applySuffix);
  useEffect(() => {
    applySuffixRef.current = applySuffix;
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const target: MultiplierTarget = {
      applySuffix: suffix => applySuffixRef.current(suffix),
    };
    setTarget(() => target);
    // The next field's focus event can precede this field's blur event.
    return () => setTarget(current => (current === target ? null : current));
  }, [setTarget, isActive]);
}
