import {
  comparePlans,
  isProductId,
  PRODUCT_IDS,
  productPlans,
  type ProductId,
} from '@care/domain/plans/products';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
  type SubscriptionOffer,
} from 'expo-iap';
import { Platform } from 'react-native';

import type {
  PurchaseResult,
  PurchaseService,
  StorePurchase,
} from '../services/purchase-service.ts';

const resultsByErrorCode: Record<string, PurchaseResult> = {
  'user-cancelled': { status: 'cancelled' },
  'deferred-payment': { status: 'pending' },
  pending: { status: 'pending' },
  'already-owned': { status: 'alreadyOwned' },
};

async function fetchSubscriptions(skus: ProductId[]): Promise<ProductSubscription[]> {
  return ((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[];
}

/** Google Play lists the base plan among the offers. A trial or a discount has more phases. */
function findBasePlan(product: ProductSubscription | undefined): SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function listPaidPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) => {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
    return {
      receipt: purchase.purchaseToken,
      finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
    };
  });
}

/** Unlike the App Store, Google Play bills both subscriptions unless the request names the old one. */
async function buildGoogleRequest(
  sku: ProductId,
  userId: string,
): Promise<RequestSubscriptionAndroidProps> {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no base plan for sku=${sku}`);
  const request = {
    skus: [sku],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{ sku, offerToken }],
  };

  const currentPurchase = (await getAvailablePurchases()).find(
    ({ productId, purchaseState }) => productId !== sku && purchaseState === 'purchased',
  );
  const oldProductId = currentPurchase?.productId;
  if (!isProductId(oldProductId)) return request;

  const isUpgrade = comparePlans(productPlans[sku], productPlans[oldProductId]) > 0;
  return {
    ...request,
    purchaseToken: currentPurchase?.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId,
      replacementMode: isUpgrade ? 'with-time-proration' : 'deferred',
    },
  };
}

/** The outcome arrives as an event. `requestPurchase` can also reject, with or without one. */
function waitForPurchase(request: RequestSubscriptionPropsByPlatforms): Promise<Purchase> {
  let listeners: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners = [
      // An iOS downgrade answers with the current transaction, which is dropped by default.
      purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    ];
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

/** Each method calls `initConnection`, which is idempotent and restores a dropped connection. */
export function createPurchaseService(): PurchaseService {
  const isAppStore = Platform.OS === 'ios';

  return {
    store: isAppStore ? 'appStore' : 'googlePlay',

    async getPrices() {
      await initConnection();
      const products = await fetchSubscriptions(PRODUCT_IDS);
      return Object.fromEntries(
        products.map((product) => [product.id, (findBasePlan(product) ?? product).displayPrice]),
      );
    },

    async purchaseProduct(productId, userId) {
      await initConnection();
      const request = isAppStore
        ? { apple: { sku: productId, appAccountToken: userId } }
        : { google: await buildGoogleRequest(productId, userId) };
      try {
        const [purchase] = listPaidPurchases([await waitForPurchase(request)]);
        return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
      } catch (error) {
        const { code = 'unknown' } = error as { code?: string };
        const result = resultsByErrorCode[code];
        if (result) return result;
        throw Object.assign(new Error('Purchase failed', { cause: error }), { code });
      }
    },

    async listUnfinishedPurchases() {
      await initConnection();
      if (isAppStore) return listPaidPurchases(await getPendingTransactionsIOS());

      const purchases = await getAvailablePurchases();
      return listPaidPurchases(
        purchases.filter(
          (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
        ),
      );
    },

    async restorePurchases() {
      await initConnection();
      await restorePurchases();
      return listPaidPurchases(await getAvailablePurchases());
    },

    async openSubscriptionSettings() {
      await initConnection();
      const [purchase] = await getAvailablePurchases();
      await deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
        skuAndroid: purchase?.productId,
      });
    },
  };
}
