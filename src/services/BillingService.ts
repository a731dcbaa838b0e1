import type {Entitlement} from '../domain/entitlement';

export const PRO_PRODUCT_IDS = {
  month: 'perdoor.pro.monthly',
  year: 'perdoor.pro.yearly',
} as const;

export type Plan = {
  productId: string;
  title: string;
  /** The store's localized price, with its currency. */
  price: string;
  period: 'month' | 'year';
};

/** Each call can reject with `OfflineError` or `DeclinedError`. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Also rejects with `PurchaseCancelledError` or `PurchasePendingError`. */
  purchase(productId: string): Promise<Entitlement>;
  /** Also rejects with `PurchaseCancelledError` when sign-in is dismissed. */
  restore(): Promise<Entitlement>;
  /** Rejects when the query fails; it never reports a failure as `isPro: false`. */
  getEntitlement(): Promise<Entitlement>;
}
