/** The store is unreachable. */
export class OfflineError extends Error {
  name = 'OfflineError';
}

/** The store refused the call. `message` is shown to the user. */
export class DeclinedError extends Error {
  name = 'DeclinedError';
}

/** The user dismissed the store's sheet. */
export class PurchaseCancelledError extends Error {
  name = 'PurchaseCancelledError';
}

/** The purchase awaits approval or payment. A later `getEntitlement` reports it. */
export class PurchasePendingError extends Error {
  name = 'PurchasePendingError';
}
