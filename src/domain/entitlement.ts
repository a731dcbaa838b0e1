import {z} from 'zod';

/** The subscription state that the store reports. */
export type Entitlement = {
  isPro: boolean;
  productId: string | null;
  /** ISO 8601. Null on Android, and in the past during a grace period. */
  expiresAt: string | null;
};

export type CachedEntitlement = Entitlement & {
  /** ISO 8601 time of the store's last successful answer. */
  checkedAt: string;
};

export type EntitlementStatus = Entitlement & {
  /** The cache says Pro but is no longer valid, so `isPro` is false. */
  isUnconfirmed: boolean;
};

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
};

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_CACHE_AGE_MS = 7 * DAY_MS;
/** Stops a clock that was set back from extending the cache indefinitely. */
const MIN_CACHE_AGE_MS = -DAY_MS;

const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.string().nullable(),
  checkedAt: z.iso.datetime({offset: true}),
});

export function parseCachedEntitlement(
  json: unknown,
): CachedEntitlement | null {
  return cachedEntitlementSchema.safeParse(json).data ?? null;
}

/** `isPro` depends on the age of `cache`, never on its `expiresAt`. */
export function resolveEntitlementStatus(
  cache: CachedEntitlement | null,
  now: Date,
): EntitlementStatus {
  if (cache === null) {
    return {...FREE_ENTITLEMENT, isUnconfirmed: false};
  }
  const {checkedAt, ...entitlement} = cache;
  const ageMs = now.getTime() - Date.parse(checkedAt);
  return ageMs >= MIN_CACHE_AGE_MS && ageMs < MAX_CACHE_AGE_MS
    ? {...entitlement, isUnconfirmed: false}
    : {...FREE_ENTITLEMENT, isUnconfirmed: entitlement.isPro};
}
