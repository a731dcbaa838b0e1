import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useDraftActions} from '../../contexts/DraftsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {DealForm} from '../../domain/dealForm/dealForm';

/**
 * Stores `unsavedForm` when the app leaves the foreground, or when a crash
 * unmounts the editor. Returns the function that marks the input as saved or
 * discarded, after which unmounting clears the draft.
 */
export function useDraftPersistence(
  resumedDraftId: string | undefined,
  unsavedForm: DealForm | null,
): () => void {
  const {createId} = useServices();
  const {storeDraft, clearDraft} = useDraftActions();
  const [draftId] = useState(() => resumedDraftId ?? createId());
  const isReleasedRef = useRef(false);

  const syncDraft = useEffectEvent(() => {
    if (unsavedForm === null || isReleasedRef.current) {
      clearDraft(draftId);
    } else {
      storeDraft({id: draftId, form: unsavedForm});
    }
  });

  useEffect(() => {
    // iOS can end the app from the app switcher, where it is only 'inactive'.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        syncDraft();
      }
    });
    return () => {
      subscription.remove();
      syncDraft();
    };
  }, []);

  return () => {
    isReleasedRef.current = true;
  };
}
