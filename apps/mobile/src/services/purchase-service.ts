import type { ProductId, Store } from '@care/domain/plans/products';

export interface StorePurchase {
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  /** Tells the store that the purchase was delivered. Call it after the server's verification. */
  finishPurchase: () => Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** `pending` awaits a payment or an approval, and later appears among the unfinished purchases. */
  | { status: 'cancelled' | 'pending' | 'alreadyOwned' };

/** Formatted by the store, in the user's currency. A product that it does not sell is absent. */
export type ProductPrices = Partial<Record<ProductId, string>>;

export interface PurchaseService {
  readonly store: Store;
  getPrices(): Promise<ProductPrices>;
  /** Shows the store's payment sheet. The purchase replaces any current subscription. */
  purchaseProduct(productId: ProductId, userId: string): Promise<PurchaseResult>;
  /** Paid purchases for which `finishPurchase` was not called. Shows no prompt. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** The store account's active subscriptions. Can ask for the store's password. */
  restorePurchases(): Promise<StorePurchase[]>;
  openSubscriptionSettings(): Promise<void>;
}
