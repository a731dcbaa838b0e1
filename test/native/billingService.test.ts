import {NativeModules} from 'react-native';
import {readProjectFile} from '../../scripts/project';
import {
  DeclinedError,
  OfflineError,
  PurchaseCancelledError,
  PurchasePendingError,
} from '../../src/services/billingErrors';

// The adapter looks up its TurboModule on import, so the stand-in is registered first.
const nativeModule = {
  getProducts: jest.fn(),
  getSubscriptions: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
};
NativeModules.NativeStoreBilling = nativeModule;
const {billingService} = jest.requireActual('../../src/native/billingService');

const monthly = {
  productId: 'perdoor.pro.monthly',
  title: 'Pro Monthly',
  price: '9,99 €',
};
const yearly = {
  productId: 'perdoor.pro.yearly',
  title: 'Pro Yearly',
  price: '79,99 €',
};

const entitlementCalls = [
  ['getEntitlement', 'getSubscriptions'],
  ['purchase', 'purchase'],
  ['restore', 'restore'],
];
const errorCases = [
  ['cancelled', PurchaseCancelledError, /^$/],
  ['pending', PurchasePendingError, /^$/],
  ['offline', OfflineError, /^$/],
  ['billing_unavailable', DeclinedError, /payment method/],
  ['product_unavailable', DeclinedError, /isn't available in your store/],
  ['unverified', DeclinedError, /couldn't be verified/],
  ['failed', DeclinedError, /Try again/],
];

describe('getPlans', () => {
  test('requests both Pro products', async () => {
    nativeModule.getProducts.mockResolvedValue([monthly]);

    await billingService.getPlans();

    expect(nativeModule.getProducts).toHaveBeenLastCalledWith([
      'perdoor.pro.monthly',
      'perdoor.pro.yearly',
    ]);
  });

  test("lists the monthly plan first, with the store's price strings", async () => {
    nativeModule.getProducts.mockResolvedValue([yearly, monthly]);

    expect(await billingService.getPlans()).toEqual([
      {...monthly, period: 'month'},
      {...yearly, period: 'year'},
    ]);
  });

  test('omits a plan that the store does not offer', async () => {
    nativeModule.getProducts.mockResolvedValue([yearly]);

    expect(await billingService.getPlans()).toEqual([
      {...yearly, period: 'year'},
    ]);
  });

  test('rejects when the store offers neither plan', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billingService.getPlans()).rejects.toThrow(DeclinedError);
  });
});

test('purchase passes the product id to the store', async () => {
  nativeModule.purchase.mockResolvedValue([]);

  await billingService.purchase('perdoor.pro.yearly');

  expect(nativeModule.purchase).toHaveBeenLastCalledWith('perdoor.pro.yearly');
});

describe.each(entitlementCalls)('%s', (method, nativeMethod) => {
  const {productId} = yearly;
  const expiresAt = '2020-01-01T00:00:00Z';
  const free = {isPro: false, productId: null, expiresAt: null};

  test.each([
    ['free without a subscription', [], free],
    ['free for an unrelated product', [{productId: 'other'}], free],
    [
      'Pro without an expiry date, as on Android',
      [{productId}],
      {isPro: true, productId, expiresAt: null},
    ],
    [
      'Pro after the expiry date, as in a grace period',
      [{productId, expiresAt}],
      {isPro: true, productId, expiresAt},
    ],
  ])('reports %s', async (_title, subscriptions, expected) => {
    nativeModule[nativeMethod].mockResolvedValue(subscriptions);

    expect(await billingService[method](productId)).toEqual(expected);
  });
});

describe.each([...entitlementCalls, ['getPlans', 'getProducts']])(
  'a failed %s',
  (method, nativeMethod) => {
    test.each([...errorCases, [undefined, DeclinedError, /Try again/]])(
      'maps the code %s',
      async (code, errorClass, messagePattern) => {
        const nativeError = {code, message: 'responseCode 6'};
        nativeModule[nativeMethod].mockRejectedValue(nativeError);

        const error = await billingService[method](yearly.productId).catch(
          reason => reason,
        );

        expect(error).toBeInstanceOf(errorClass);
        expect(error.message).toMatch(messagePattern);
        expect(error.cause).toBe(nativeError);
      },
    );
  },
);

test.each([
  ['ios/Perdoor/Billing/StoreKitClient.swift', /case \w+ = "(\w+)"/g],
  [
    'android/app/src/main/java/com/perdoor/app/billing/StoreException.kt',
    /[A-Z_]+\("(\w+)"\)/g,
  ],
])('%s declares exactly the mapped error codes', (file, codePattern) => {
  const codes = Array.from(
    readProjectFile(file).matchAll(codePattern),
    ([, code]) => code,
  );

  expect(codes).toEqual(errorCases.map(([code]) => code));
});
