import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import type {PaywallReason} from '../../types/navigation';
import {useRootNavigation} from './useRootNavigation';

/** Returns the function that opens the Paywall. `onUnlock` runs after a purchase. */
export function usePaywall() {
  const navigation = useRootNavigation();
  const {unlockAction} = useRouteObjects();
  return useCallback(
    (reason: PaywallReason, onUnlock?: () => void) => {
      Keyboard.dismiss();
      unlockAction.setValue(onUnlock);
      navigation.navigate('Paywall', {reason});
    },
    [navigation, unlockAction],
  );
}
