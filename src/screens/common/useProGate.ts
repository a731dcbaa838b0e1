import {useEntitlement} from '../../contexts/EntitlementContext';
import type {PaywallReason} from '../../types/navigation';
import {usePaywall} from './usePaywall';

/** Returns the function that runs `action` now with Pro, or after a purchase. */
export function useProGate() {
  const {isPro} = useEntitlement();
  const openPaywall = usePaywall();
  return (reason: PaywallReason, action: () => void) => {
    if (isPro) {
      action();
    } else {
      openPaywall(reason, action);
    }
  };
}
