import {useSyncExternalStore} from 'react';
import type {DealActions, DealsState, DealStore} from '../storage/dealStore';
import {createRequiredContext, useRequiredContext} from './requiredContext';

export const DealsContext = createRequiredContext<DealStore>('DealsContext');

export function useDeals(): DealsState {
  const {subscribe, getSnapshot} = useRequiredContext(DealsContext);
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useDealActions(): DealActions {
  return useRequiredContext(DealsContext).actions;
}
