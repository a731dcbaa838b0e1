import {TurboModuleRegistry, type TurboModule} from 'react-native';

type StoreProduct = {
  productId: string;
  title: string;
  price: string;
};

export type StoreSubscription = {
  productId: string;
  /** ISO 8601. Absent on Android, where a purchase has no expiry date. */
  expiresAt?: string;
};

/**
 * Codegen input for the StoreKit 2 and Play Billing bridge. Only active,
 * verified subscriptions are resolved. A rejection's `code` is one of the
 * codes that `billingService.ts` maps.
 */
export interface Spec extends TurboModule {
  /** Omits each product that the store does not offer. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  getSubscriptions(): Promise<StoreSubscription[]>;
  purchase(productId: string): Promise<StoreSubscription[]>;
  restore(): Promise<StoreSubscription[]>;
}

export const nativeStoreBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
