import {useCallback} from 'react';
import {showToast} from '../../components/ToastHost';
import type {DealWriteFailure} from '../../storage/dealStore';
import {usePaywall} from './usePaywall';

const FAILURE_MESSAGES: Record<
  Exclude<DealWriteFailure, 'limitReached'>,
  string
> = {
  storageFull:
    'Perdoor has no room for more deals. Export some, then delete them.',
  writeFailed:
    'Nothing was changed. Check that the phone has free space, then try again.',
  notLoaded: "Your saved deals couldn't be read. Try again.",
  notFound: 'This deal has been deleted.',
};

/**
 * Returns the function that tells the user why a write failed. At the free
 * limit it opens the Paywall, and calls `retry` after a purchase.
 */
export function useWriteFailureReporter() {
  const openPaywall = usePaywall();
  return useCallback(
    (title: string, failure: DealWriteFailure, retry?: () => void) => {
      if (failure === 'limitReached') {
        openPaywall('saveDeal', retry);
      } else {
        showToast('error', title, FAILURE_MESSAGES[failure]);
      }
    },
    [openPaywall],
  );
}
