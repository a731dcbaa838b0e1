import {FREE_ENTITLEMENT, type Entitlement} from '../../src/domain/entitlement';
import {
  DeclinedError,
  OfflineError,
  PurchaseCancelledError,
  PurchasePendingError,
} from '../../src/services/billingErrors';
import {
  PRO_PRODUCT_IDS,
  type BillingService,
  type Plan,
} from '../../src/services/BillingService';
import {createGate} from './gate';

/**
 * `slow`, `offline` and `refusing` affect every call. `cancelled` affects
 * `purchase` and `restore`, and `pending` only `purchase`.
 */
export type FakeBillingMode =
  'normal' | 'slow' | 'offline' | 'refusing' | 'cancelled' | 'pending';

type FakeBillingService = BillingService & {
  setMode(mode: FakeBillingMode): void;
  /** Starts or ends a subscription outside the app. */
  setIsPro(isPro: boolean): void;
  setEntitlement(entitlement: Entitlement): void;
  /** Adds a subscription that is reported only after `restore`. */
  addRestorablePurchase(): void;
  /** Completes the purchase that was rejected in `pending` mode. */
  approvePendingPurchase(): void;
  /**
   * Delays the answers of `getEntitlement` until the returned function is
   * called. Each answer holds the state from when its call started.
   */
  holdEntitlementChecks(): () => void;
};

type Options = {isPro?: boolean; mode?: FakeBillingMode};

/** The duration of each call in `slow` mode. */
export const SLOW_CALL_MS = 2000;

const PLANS: Plan[] = [
  {
    productId: PRO_PRODUCT_IDS.year,
    title: 'Yearly',
    price: '$79.99',
    period: 'year',
  },
  {
    productId: PRO_PRODUCT_IDS.month,
    title: 'Monthly',
    price: '$9.99',
    period: 'month',
  },
];

function buildProEntitlement(
  productId: string = PRO_PRODUCT_IDS.year,
): Entitlement {
  return {isPro: true, productId, expiresAt: null};
}

export function createFakeBillingService({
  isPro = false,
  mode: initialMode = 'normal',
}: Options = {}): FakeBillingService {
  let mode = initialMode;
  let entitlement = isPro ? buildProEntitlement() : FREE_ENTITLEMENT;
  let restorableEntitlement: Entitlement | null = null;
  let pendingEntitlement: Entitlement | null = null;
  const checkGate = createGate();

  async function simulateConnection(): Promise<void> {
    if (mode === 'offline') {
      throw new OfflineError('The fake store is in offline mode');
    }
    if (mode === 'refusing') {
      throw new DeclinedError('The store declined the request.');
    }
    if (mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_CALL_MS));
    }
  }

  async function simulateStoreSheet(): Promise<void> {
    await simulateConnection();
    if (mode === 'cancelled') {
      throw new PurchaseCancelledError('The fake store is in cancelled mode');
    }
  }

  return {
    async getPlans() {
      await simulateConnection();
      return PLANS;
    },
    async purchase(productId) {
      await simulateStoreSheet();
      if (mode === 'pending') {
        pendingEntitlement = buildProEntitlement(productId);
        throw new PurchasePendingError('The fake store is in pending mode');
      }
      entitlement = buildProEntitlement(productId);
      return entitlement;
    },
    async restore() {
      await simulateStoreSheet();
      entitlement = restorableEntitlement ?? entitlement;
      restorableEntitlement = null;
      return entitlement;
    },
    async getEntitlement() {
      const answer = entitlement;
      await Promise.all([simulateConnection(), checkGate.waitUntilOpen()]);
      return answer;
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    setIsPro(nextIsPro) {
      entitlement = nextIsPro ? buildProEntitlement() : FREE_ENTITLEMENT;
    },
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    addRestorablePurchase() {
      restorableEntitlement = buildProEntitlement();
    },
    approvePendingPurchase() {
      entitlement = pendingEntitlement ?? entitlement;
      pendingEntitlement = null;
    },
    holdEntitlementChecks: checkGate.close,
  };
}
