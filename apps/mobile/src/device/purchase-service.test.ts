import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createPurchaseService } from './purchase-service.ts';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'ca.example.app' } } }));
jest.mock('expo-iap', () => ({
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const purchase = { productId: 'core_monthly', purchaseState: 'purchased', purchaseToken: 'token' };
const removeListener = jest.fn();

function buildOffer(offerTokenAndroid, displayPrice, phaseCount) {
  const pricingPhaseList = Array(phaseCount).fill({});
  return { offerTokenAndroid, displayPrice, pricingPhasesAndroid: { pricingPhaseList } };
}

/** Makes `requestPurchase` emit `event` to the listener that `addListener` last received. */
function emitOnRequest(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPurchaseService();
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
  iap.getAvailablePurchases.mockResolvedValue([]);
  const subscriptionOffers = [buildOffer('trial', 'Free', 2), buildOffer('base', '$7.99', 1)];
  iap.fetchProducts.mockResolvedValue([
    { id: 'core_monthly', displayPrice: 'Free', subscriptionOffers },
  ]);
  emitOnRequest(iap.purchaseUpdatedListener, purchase);
});

test("an App Store price is the product's", async () => {
  iap.fetchProducts.mockResolvedValue([{ id: 'pro_yearly', displayPrice: '149,99 $' }]);

  expect(await createService('ios').getPrices()).toEqual({ pro_yearly: '149,99 $' });
});

test("a Google Play price is the base plan's, not a trial's", async () => {
  expect(await createService('android').getPrices()).toEqual({ core_monthly: '$7.99' });
});

test.each([
  ['ios', { apple: { sku: 'core_monthly', appAccountToken: 'user-1' } }],
  [
    'android',
    {
      google: {
        skus: ['core_monthly'],
        obfuscatedAccountId: 'user-1',
        subscriptionOffers: [{ sku: 'core_monthly', offerToken: 'base' }],
      },
    },
  ],
])('a purchase on %s names the user', async (platform, request) => {
  await createService(platform).purchaseProduct('core_monthly', 'user-1');

  expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request });
});

test.each([
  ['core_monthly', 'pro_monthly', 'with-time-proration'],
  ['pro_monthly', 'core_monthly', 'deferred'],
  ['core_monthly', 'core_yearly', 'deferred'],
])('Google Play replaces %s with %s as %s', async (oldProductId, productId, replacementMode) => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, productId: oldProductId }]);

  await createService('android').purchaseProduct(productId, 'user-1');

  expect(iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    purchaseToken: 'token',
    subscriptionProductReplacementParams: { oldProductId, replacementMode },
  });
});

test('a purchase is finished only on request', async () => {
  const result = await createService('ios').purchaseProduct('core_monthly', 'user-1');
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  await result.purchase.finishPurchase();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test('an unpaid purchase is pending', async () => {
  emitOnRequest(iap.purchaseUpdatedListener, { ...purchase, purchaseState: 'pending' });

  expect(await createService('android').purchaseProduct('core_monthly', 'user-1')).toEqual({
    status: 'pending',
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('the error event %s is the status %s', async (code, status) => {
  emitOnRequest(iap.purchaseErrorListener, { code });

  expect(await createService('ios').purchaseProduct('core_monthly', 'user-1')).toEqual({ status });
});

test('a request that fails without an event rejects', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'network-error' });

  await expect(
    createService('ios').purchaseProduct('core_monthly', 'user-1'),
  ).rejects.toHaveProperty('code', 'network-error');
});

test('a failed request removes both listeners', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

  await createService('ios').purchaseProduct('core_monthly', 'user-1');

  expect(removeListener).toHaveBeenCalledTimes(2);
});

test('unfinished purchases on iOS are the pending transactions', async () => {
  iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);

  expect(await createService('ios').listUnfinishedPurchases()).toMatchObject([
    { receipt: 'token' },
  ]);
});

test('unfinished purchases on Android are paid and unacknowledged', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...purchase, isAcknowledgedAndroid: false },
    { ...purchase, isAcknowledgedAndroid: true },
    { ...purchase, isAcknowledgedAndroid: false, purchaseState: 'pending' },
  ]);

  expect(await createService('android').listUnfinishedPurchases()).toHaveLength(1);
});

test('restoring reads the purchases after the store has synced', async () => {
  iap.restorePurchases.mockImplementation(async () =>
    iap.getAvailablePurchases.mockResolvedValue([purchase]),
  );

  expect(await createService('ios').restorePurchases()).toMatchObject([{ receipt: 'token' }]);
});

test('the subscription settings open for the current product', async () => {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);

  await createService('android').openSubscriptionSettings();

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    packageNameAndroid: 'ca.example.app',
    skuAndroid: 'core_monthly',
  });
});
