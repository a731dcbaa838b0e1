import NetInfo from '@react-native-community/netinfo';
import {Linking, NativeModules} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {setPlatform} from './support/setPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({errorCodes: {}}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getBundleId: () => 'com.perdoor.app',
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));

NativeModules.NativeStoreBilling = {};
const {createNativeServices} = jest.requireActual(
  '../../src/native/nativeServices',
);
const createServices = () => createNativeServices({pdfPageColor: '#FFFFFF'});

afterEach(() => jest.restoreAllMocks());

test("reports the installed app's version", () => {
  expect(createServices().appVersion).toBe('1.2.3');
});

test('creates a version 4 UUID', () => {
  expect(createServices().createId()).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});

test('reads a stored value back through new services', async () => {
  await createServices().keyValueStore.setItem('deals', '[]');

  expect(await createServices().keyValueStore.getItem('deals')).toBe('[]');
});

test("disables NetInfo's reachability requests", () => {
  createServices();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(Object.keys(configuration)).toEqual(['reachabilityShouldRun']);
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{type: 'none', isConnected: false}, true],
  [{type: 'unknown', isConnected: false}, false],
  [{type: 'unknown', isConnected: null}, false],
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, false],
])('for the network state %j, isOffline is %s', async (state, expected) => {
  NetInfo.refresh.mockResolvedValue(state);

  expect(await createServices().connectivity.isOffline()).toBe(expected);
});

test.each([
  ['save', 'notificationSuccess'],
  ['delete', 'notificationWarning'],
  ['duplicate', 'impactMedium'],
  ['purchase', 'notificationSuccess'],
])('marks %s with the haptic %s', (event, expected) => {
  createServices().haptics.playFeedback(event);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['ios', 'perdoor.pro.yearly', 'https://apps.apple.com/account/subscriptions'],
  ['android', null, 'https://play.google.com/store/account/subscriptions'],
  [
    'android',
    'perdoor.pro.yearly',
    'https://play.google.com/store/account/subscriptions?sku=perdoor.pro.yearly&package=com.perdoor.app',
  ],
])(
  "opens the store's subscription page on %s for %s",
  async (os, productId, expected) => {
    setPlatform(os);

    await createServices().openSubscriptionManagement(productId);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  },
);
