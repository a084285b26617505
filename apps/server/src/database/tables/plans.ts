import type { ProductId, Store } from '@care/domain/plans/products';

export interface PlanTables {
  subscriptions: {
    store: Store;
    subscriptionId: string;
    userId: string;
    productId: ProductId | null;
    expiresAt: string | null;
    isAutoRenewing: boolean | null;
    replacedSubscriptionId: string | null;
    verifiedAt: string;
  };
}
