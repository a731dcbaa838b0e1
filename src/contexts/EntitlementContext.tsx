import {useSyncExternalStore} from 'react';
import type {EntitlementStatus} from '../domain/entitlement';
import type {
  EntitlementActions,
  EntitlementStore,
} from '../storage/entitlementStore';
import {createRequiredContext, useRequiredContext} from './requiredContext';

export const EntitlementContext =
  createRequiredContext<EntitlementStore>('EntitlementContext');

export function useEntitlement(): EntitlementStatus {
  const {subscribe, getSnapshot} = useRequiredContext(EntitlementContext);
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useEntitlementActions(): EntitlementActions {
  return useRequiredContext(EntitlementContext).actions;
}
