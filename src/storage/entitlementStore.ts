import {
  parseCachedEntitlement,
  resolveEntitlementStatus,
  type CachedEntitlement,
  type Entitlement,
  type EntitlementStatus,
} from '../domain/entitlement';
import type {AppServices} from '../services/AppServices';
import {OfflineError} from '../services/billingErrors';
import {createObservable, type Observable} from './observable';
import {createPersistedValue} from './persistedValue';

/** Both reject with `OfflineError` when offline, or with the billing error. */
export type EntitlementActions = {
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
};

export type EntitlementStore = Observable<EntitlementStatus> & {
  /** Reads the cache and applies it at the current time. Never rejects. */
  load(): Promise<void>;
  /** Queries the billing service. After a failure the cache applies. */
  checkEntitlement(): Promise<void>;
  actions: EntitlementActions;
};

export function createEntitlementStore(
  services: AppServices,
): EntitlementStore {
  const {billing, connectivity, keyValueStore} = services;
  const cache = createPersistedValue(
    keyValueStore,
    'entitlement',
    parseCachedEntitlement,
  );
  const {getSnapshot, subscribe, setSnapshot} = createObservable(
    resolveEntitlementStatus(null, services.getCurrentTime()),
  );
  /** Takes precedence over `cache`, so that a failed write cannot revoke Pro. */
  let latestAnswer: CachedEntitlement | null = null;
  // A check is numbered when it starts, a purchase or restore when it finishes.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function publishStatus(): void {
    const status = resolveEntitlementStatus(
      latestAnswer ?? cache.getSnapshot(),
      services.getCurrentTime(),
    );
    if (JSON.stringify(status) !== JSON.stringify(getSnapshot())) {
      setSnapshot(status);
    }
  }

  function applyAnswer(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber < appliedSequenceNumber) {
      return;
    }
    appliedSequenceNumber = sequenceNumber;
    const checkedAt = services.getCurrentTime().toISOString();
    const answer = {...entitlement, checkedAt};
    latestAnswer = answer;
    publishStatus();
    // Not awaited: the next successful check repeats a failed write.
    cache.update(() => answer);
  }

  async function load(): Promise<void> {
    await cache.load();
    publishStatus();
  }

  async function checkEntitlement(): Promise<void> {
    const sequenceNumber = ++lastSequenceNumber;
    await load();
    try {
      applyAnswer(await billing.getEntitlement(), sequenceNumber);
    } catch {
      publishStatus();
    }
  }

  async function runTransaction(
    callBilling: () => Promise<Entitlement>,
  ): Promise<Entitlement> {
    if (await connectivity.isOffline()) {
      throw new OfflineError('The device has no network connection');
    }
    const entitlement = await callBilling();
    applyAnswer(entitlement, ++lastSequenceNumber);
    return entitlement;
  }

  return {
    getSnapshot,
    subscribe,
    load,
    checkEntitlement,
    actions: {
      purchase: productId => runTransaction(() => billing.purchase(productId)),
      restore: () => runTransaction(() => billing.restore()),
    },
  };
}
