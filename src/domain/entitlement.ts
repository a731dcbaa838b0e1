/** The subscription state that the store reports. */
export type Entitlement = {
  isPro: boolean;
  productId: string | null;
  /** ISO 8601. Null on Android, and in the past during a grace period. */
  expiresAt: string | null;
};
