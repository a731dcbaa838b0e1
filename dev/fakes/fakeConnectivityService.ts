import type {ConnectivityService} from '../../src/services/ConnectivityService';

type FakeConnectivityService = ConnectivityService & {
  setIsOffline(isOffline: boolean): void;
};

export function createFakeConnectivityService(): FakeConnectivityService {
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    setIsOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },
  };
}
