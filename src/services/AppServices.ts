import type {BillingService} from './BillingService';
import type {ConnectivityService} from './ConnectivityService';
import type {FileService} from './FileService';
import type {HapticFeedbackService} from './HapticFeedbackService';
import type {KeyValueStore} from './KeyValueStore';

/** Everything that the app needs from the platform. The entry point supplies it. */
export type AppServices = {
  billing: BillingService;
  keyValueStore: KeyValueStore;
  files: FileService;
  connectivity: ConnectivityService;
  haptics: HapticFeedbackService;
  appVersion: string;
  createId(): string;
  getCurrentTime(): Date;
  /** Opens the store's page on which the user changes or cancels a subscription. */
  openSubscriptionManagement(productId: string | null): Promise<void>;
};
