import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The start of the local day, read at each render and each foreground. */
export function useCurrentDay(): Date {
  const {getCurrentTime} = useServices();
  const startTimeMs = useSyncExternalStore(subscribeToAppState, () =>
    new Date(getCurrentTime()).setHours(0, 0, 0, 0),
  );
  return new Date(startTimeMs);
}
