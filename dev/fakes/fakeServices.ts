import type {AppServices} from '../../src/services/AppServices';
import {createFakeBillingService} from './fakeBillingService';
import {createFakeClock} from './fakeClock';
import {createFakeConnectivityService} from './fakeConnectivityService';
import {createFakeFileService} from './fakeFileService';
import {createFakeHapticFeedbackService} from './fakeHapticFeedbackService';
import {createMemoryKeyValueStore} from './memoryKeyValueStore';

/** Module-wide, so that ids stay unique when a test restarts the app. */
let createdIdCount = 0;

function createDefaultFakes() {
  const clock = createFakeClock();
  const managedProductIds: (string | null)[] = [];
  return {
    billing: createFakeBillingService(),
    keyValueStore: createMemoryKeyValueStore(),
    files: createFakeFileService(),
    connectivity: createFakeConnectivityService(),
    haptics: createFakeHapticFeedbackService(),
    appVersion: '1.0.0',
    createId: () => `fake-id-${++createdIdCount}`,
    /** Drives `getCurrentTime`, unless that is overridden. */
    clock,
    getCurrentTime: clock.getCurrentTime,
    /** The argument of each `openSubscriptionManagement` call. */
    managedProductIds,
    async openSubscriptionManagement(productId: string | null) {
      managedProductIds.push(productId);
    },
  };
}

type FakeServices = ReturnType<typeof createDefaultFakes>;

/**
 * Assembles `AppServices` from fakes. The default ids restart with the process,
 * so override `createId` whenever `keyValueStore` outlives it.
 */
export function createFakeServices<
  Overrides extends Partial<AppServices> = Record<never, never>,
>(overrides?: Overrides): Omit<FakeServices, keyof Overrides> & Overrides {
  return Object.assign(createDefaultFakes(), overrides);
}
