import {createContext, useContext, useEffect} from 'react';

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

/** Registers `target` with the enclosing form's toolbar while it is not null. */
export function useMultiplierTarget(target: MultiplierTarget | null): void {
  const setTarget = useContext(MultiplierContext);
  if (setTarget === null) {
    throw new Error('useMultiplierTarget requires a FormScrollView ancestor');
  }
  useEffect(() => {
    if (target === null) {
      return;
    }
    setTarget(() => target);
    // The next field's focus event can precede this field's blur event.
    return () => setTarget(current => (current === target ? null : current));
  }, [setTarget, target]);
}
