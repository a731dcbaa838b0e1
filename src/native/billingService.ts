import type {Entitlement} from '../domain/entitlement';
import {
  DeclinedError,
  OfflineError,
  PurchaseCancelledError,
  PurchasePendingError,
} from '../services/billingErrors';
import {
  PRO_PRODUCT_IDS,
  type BillingService,
  type Plan,
} from '../services/BillingService';
import {
  nativeStoreBilling,
  type StoreSubscription,
} from './specs/NativeStoreBilling';

const PLAN_PERIODS = ['month', 'year'] as const;
const PRODUCT_IDS: string[] = Object.values(PRO_PRODUCT_IDS);

/** `code` is a value of `StoreError` in Swift or `StoreErrorCode` in Kotlin. */
function createBillingError(code: string | undefined): Error {
  switch (code) {
    case 'cancelled':
      return new PurchaseCancelledError();
    case 'pending':
      return new PurchasePendingError();
    case 'offline':
      return new OfflineError();
    case 'billing_unavailable':
      return new DeclinedError(
        "The store can't take purchases right now. Check your store account and payment method.",
      );
    case 'product_unavailable':
      return new DeclinedError("Pro isn't available in your store right now.");
    case 'unverified':
      return new DeclinedError(
        "The purchase couldn't be verified. Try Restore purchases.",
      );
    default:
      return new DeclinedError("The store couldn't finish that. Try again.");
  }
}

function throwBillingError(nativeError: {code?: string}): never {
  throw Object.assign(createBillingError(nativeError.code), {
    cause: nativeError,
  });
}

function buildEntitlement(subscriptions: StoreSubscription[]): Entitlement {
  const subscription = subscriptions.find(({productId}) =>
    PRODUCT_IDS.includes(productId),
  );
  return {
    isPro: subscription !== undefined,
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt ?? null,
  };
}

async function getPlans(): Promise<Plan[]> {
  const products = await nativeStoreBilling
    .getProducts(PRODUCT_IDS)
    .catch(throwBillingError);
  const plans = PLAN_PERIODS.flatMap(period =>
    products
      .filter(({productId}) => productId === PRO_PRODUCT_IDS[period])
      .map(product => ({...product, period})),
  );
  if (plans.length === 0) {
    throw createBillingError('product_unavailable');
  }
  return plans;
}

export const billingService: BillingService = {
  getPlans,
  purchase: productId =>
    nativeStoreBilling
      .purchase(productId)
      .then(buildEntitlement, throwBillingError),
  restore: () =>
    nativeStoreBilling.restore().then(buildEntitlement, throwBillingError),
  getEntitlement: () =>
    nativeStoreBilling
      .getSubscriptions()
      .then(buildEntitlement, throwBillingError),
};
