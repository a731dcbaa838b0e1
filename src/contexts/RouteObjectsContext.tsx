import {useMemo, useRef, useState, type ReactNode} from 'react';
import type {IncomingFile} from '../services/FileService';
import {createRequiredContext, useRequiredContext} from './requiredContext';

/** Values that one screen passes to another, but that route params cannot serialize. */
type RouteObjects = {
  /** The file that the Import screen shows. */
  incomingFile: IncomingFile | null;
  setIncomingFile(file: IncomingFile): void;
  /** Sets the action that continues when the Paywall unlocks Pro. */
  setUnlockAction(action: (() => void) | null): void;
  /** Runs that action at most once. */
  runUnlockAction(): void;
};

type RouteObjectsProviderProps = {children: ReactNode};

const RouteObjectsContext = createRequiredContext<RouteObjects>(
  'RouteObjectsContext',
);

export function RouteObjectsProvider({children}: RouteObjectsProviderProps) {
  const [incomingFile, setIncomingFile] = useState<IncomingFile | null>(null);
  const unlockActionRef = useRef<(() => void) | null>(null);

  const routeObjects = useMemo<RouteObjects>(
    () => ({
      incomingFile,
      setIncomingFile,
      setUnlockAction(action) {
        unlockActionRef.current = action;
      },
      runUnlockAction() {
        const action = unlockActionRef.current;
        unlockActionRef.current = null;
        action?.();
      },
    }),
    [incomingFile],
  );

  return (
    <RouteObjectsContext value={routeObjects}>{children}</RouteObjectsContext>
  );
}

export function useRouteObjects(): RouteObjects {
  return useRequiredContext(RouteObjectsContext);
}
