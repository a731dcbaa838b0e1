import {useSyncExternalStore} from 'react';
import type {Draft, DraftActions, DraftStore} from '../storage/draftStore';
import {createRequiredContext, useRequiredContext} from './requiredContext';

export type {Draft};

export const DraftsContext = createRequiredContext<DraftStore>('DraftsContext');

export function useDrafts(): readonly Draft[] {
  const {subscribe, getSnapshot} = useRequiredContext(DraftsContext);
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useDraftActions(): DraftActions {
  return useRequiredContext(DraftsContext).actions;
}
