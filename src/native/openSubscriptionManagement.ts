import {Linking, Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

function buildManagementUrl(productId: string | null): string {
  if (Platform.OS === 'ios') {
    return APP_STORE_URL;
  }
  return productId === null
    ? PLAY_STORE_URL
    : `${PLAY_STORE_URL}?sku=${productId}&package=${getBundleId()}`;
}

export async function openSubscriptionManagement(
  productId: string | null,
): Promise<void> {
  await Linking.openURL(buildManagementUrl(productId));
}
