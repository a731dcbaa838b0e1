import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../services/ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    async isOffline() {
      // Without polling, isInternetReachable is always false on iOS. Native
      // code also reports isConnected: false while the type is unknown.
      const {isConnected, type} = await NetInfo.refresh();
      return isConnected === false && type !== 'unknown';
    },
  };
}
