import {
  createStoreError,
  type BillingProvider,
  type NotificationResult,
  type StoreNotification,
  type StoreReceipt,
  type StoreSubscription,
  type SubscriptionKey,
} from '@care/server/features/plans/billing-provider';

import { parseFakeReceipt } from './fake-receipt.ts';

/** Grants what a fake receipt names. Any other receipt, and a notification, is a subscription id. */
export class FakeBillingProvider implements BillingProvider {
  readonly subscriptions = new Map<string, StoreSubscription>();
  #isReachable = true;

  setReachable(isReachable: boolean): void {
    this.#isReachable = isReachable;
  }

  verifyReceipt({ store, receipt }: StoreReceipt): Promise<SubscriptionKey> {
    const fakeReceipt = parseFakeReceipt(receipt);
    if (!fakeReceipt) return Promise.resolve({ store, subscriptionId: receipt });

    const { userId, productId, expiresAt } = fakeReceipt;
    this.subscriptions.set(userId, {
      purchaserId: userId,
      entitlement: { store, productId, expiresAt, isAutoRenewing: true },
      isTestPurchase: false,
      replacedSubscriptionId: null,
    });
    return Promise.resolve({ store, subscriptionId: userId });
  }

  verifyNotification({ store, payload }: StoreNotification): Promise<NotificationResult> {
    const isKnown = this.subscriptions.has(payload);
    return Promise.resolve(isKnown ? { store, subscriptionId: payload } : 'invalid');
  }

  getSubscription({ store, subscriptionId }: SubscriptionKey): Promise<StoreSubscription | null> {
    if (!this.#isReachable) return Promise.reject(createStoreError(store, 'NoResponse'));
    return Promise.resolve(this.subscriptions.get(subscriptionId) ?? null);
  }
}
