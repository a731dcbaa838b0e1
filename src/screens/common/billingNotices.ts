import type {Notice} from '../../components/NoticeCard';
import {
  DeclinedError,
  OfflineError,
  PurchaseCancelledError,
  PurchasePendingError,
} from '../../services/billingErrors';

export const NOTHING_TO_RESTORE_NOTICE: Notice = {
  title: 'Nothing to restore',
  message: 'This store account has no active Perdoor Pro subscription.',
};

export const STORE_FAILURE_NOTICE: Notice = {
  title: "The store didn't answer",
  message: 'Try again in a moment.',
};

/** Returns null for a cancellation, which needs no message. */
export function describeBillingError(error: unknown): Notice | null {
  if (error instanceof PurchaseCancelledError) {
    return null;
  }
  if (error instanceof OfflineError) {
    return {
      title: "You're offline",
      message: 'Connect to the internet and try again.',
    };
  }
  if (error instanceof PurchasePendingError) {
    return {
      title: 'Waiting for approval',
      message: 'Pro unlocks once the store confirms the purchase.',
    };
  }
  if (error instanceof DeclinedError) {
    return {title: "That didn't go through", message: error.message};
  }
  return STORE_FAILURE_NOTICE;
}
