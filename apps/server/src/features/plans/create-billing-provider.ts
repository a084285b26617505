import { AppStoreBillingProvider, type AppStoreOptions } from './app-store-billing-provider.ts';
import type { BillingProvider } from './billing-provider.ts';
import {
  GooglePlayBillingProvider,
  type GooglePlayOptions,
} from './google-play-billing-provider.ts';

export interface BillingOptions {
  appStore: AppStoreOptions;
  googlePlay: GooglePlayOptions;
}

/** Passes each call to the provider of its store. */
export function createBillingProvider(options: BillingOptions): BillingProvider {
  const providers = {
    appStore: new AppStoreBillingProvider(options.appStore),
    googlePlay: new GooglePlayBillingProvider(options.googlePlay),
  };
  return {
    verifyReceipt: (receipt) => providers[receipt.store].verifyReceipt(receipt),
    verifyNotification: (notification) =>
      providers[notification.store].verifyNotification(notification),
    getSubscription: (key) => providers[key.store].getSubscription(key),
  };
}
