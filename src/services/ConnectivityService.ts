export interface ConnectivityService {
  /** Resolves true only when the device is known to have no connection. */
  isOffline(): Promise<boolean>;
}
