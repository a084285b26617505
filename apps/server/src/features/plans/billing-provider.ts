import type { Entitlement } from '@care/domain/plans/entitlement';
import type { Store } from '@care/domain/plans/products';
import { SECOND_MS } from '@care/domain/time/durations';

import { ApiError } from '../../http/api-error.ts';

export const STORE_TIMEOUT_MS = 8 * SECOND_MS;

export interface SubscriptionKey {
  store: Store;
  /** Stays the same across renewals. */
  subscriptionId: string;
}

/** The current state of a subscription, as its store reports it. */
export interface StoreSubscription {
  /** The user id that the app attached to the purchase. Null for a purchase made in the store. */
  purchaserId: string | null;
  /** Null if the subscription has expired, was refunded or is not paid. */
  entitlement: Entitlement | null;
  /** True for a purchase without payment: Apple's sandbox, or a Google Play licence tester. */
  isTestPurchase: boolean;
  /** The subscription that this one superseded in a plan change. */
  replacedSubscriptionId: string | null;
  /** Present while the store awaits confirmation that the entitlement was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreReceipt {
  store: Store;
  receipt: string;
}

export interface StoreNotification {
  store: Store;
  payload: string;
  authorizationHeader?: string;
}

/** `ignored` is an authentic notification that concerns no subscription, such as a test. */
export type NotificationResult = SubscriptionKey | 'ignored' | 'invalid';

/**
 * A receipt or a notification only identifies a subscription; `getSubscription` decides what it
 * grants. Each method throws SERVICE_UNAVAILABLE if the store does not answer.
 */
export interface BillingProvider {
  /** Returns null for a forged or malformed receipt. */
  verifyReceipt(receipt: StoreReceipt): Promise<SubscriptionKey | null>;
  verifyNotification(notification: StoreNotification): Promise<NotificationResult>;
  /** Returns null if the store does not know the subscription. */
  getSubscription(key: SubscriptionKey): Promise<StoreSubscription | null>;
}

/** Omits the store client's error, which quotes the purchase token. The logs keep only `code`. */
export function createStoreError(store: Store, reason: string | number): ApiError {
  const message = `Request to store=${store} failed: reason=${reason}`;
  const cause = Object.assign(new Error(message), { code: `${store}:${reason}` });
  return new ApiError('SERVICE_UNAVAILABLE', message, { cause });
}
