import {useState, type ReactNode} from 'react';
import type {IncomingFile} from '../services/FileService';
import {createRequiredContext, useRequiredContext} from './requiredContext';

type Slot<Value> = {
  getValue(): Value | undefined;
  setValue(value: Value | undefined): void;
};

/**
 * Values that route params cannot serialize. The caller sets one before it
 * navigates, and the new screen reads it once, when it mounts: the stack can
 * hold several Import and Paywall screens, each with a value of its own.
 */
type RouteObjects = {
  /** The file that the Import screen shows. */
  incomingFile: Slot<IncomingFile>;
  /** The action that continues when the Paywall unlocks Pro. */
  unlockAction: Slot<() => void>;
};

type RouteObjectsProviderProps = {children: ReactNode};

const RouteObjectsContext = createRequiredContext<RouteObjects>(
  'RouteObjectsContext',
);

function createSlot<Value>(): Slot<Value> {
  let value: Value | undefined;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
    },
  };
}

export function RouteObjectsProvider({children}: RouteObjectsProviderProps) {
  const [routeObjects] = useState<RouteObjects>(() => ({
    incomingFile: createSlot(),
    unlockAction: createSlot(),
  }));
  return (
    <RouteObjectsContext value={routeObjects}>{children}</RouteObjectsContext>
  );
}

export function useRouteObjects(): RouteObjects {
  return useRequiredContext(RouteObjectsContext);
}
