import { formatFakeReceipt } from '@care/dev-server/fake-receipt';
import type { ProductId, Store } from '@care/domain/plans/products';
import { addMilliseconds, DAY_MS } from '@care/domain/time/durations';
import type {
  ProductPrices,
  PurchaseResult,
  PurchaseService,
  StorePurchase,
} from '@care/mobile/src/services/purchase-service.ts';

/** Invented: the real prices are set in the stores. */
const PRICES = {
  core_monthly: '$7.99',
  core_yearly: '$79.99',
  pro_monthly: '$14.99',
  pro_yearly: '$149.99',
};

/** Completes a purchase at once, with a receipt that FakeBillingProvider accepts. */
export class FakePurchaseService implements PurchaseService {
  store: Store = 'appStore';
  nextStatus: PurchaseResult['status'] = 'purchased';
  activePurchases: StorePurchase[] = [];
  unfinishedPurchases: StorePurchase[] = [];

  getPrices(): Promise<ProductPrices> {
    return Promise.resolve(PRICES);
  }

  purchaseProduct(productId: ProductId, userId: string): Promise<PurchaseResult> {
    if (this.nextStatus !== 'purchased') return Promise.resolve({ status: this.nextStatus });

    const dayCount = productId.endsWith('yearly') ? 365 : 30;
    const expiresAt = addMilliseconds(new Date(), dayCount * DAY_MS).toISOString();
    const purchase: StorePurchase = {
      receipt: formatFakeReceipt({ userId, productId, expiresAt }),
      finishPurchase: () => {
        this.unfinishedPurchases = [];
        return Promise.resolve();
      },
    };
    this.activePurchases = [purchase];
    this.unfinishedPurchases = [purchase];
    return Promise.resolve({ status: 'purchased', purchase });
  }

  listUnfinishedPurchases(): Promise<StorePurchase[]> {
    return Promise.resolve(this.unfinishedPurchases);
  }

  restorePurchases(): Promise<StorePurchase[]> {
    return Promise.resolve(this.activePurchases);
  }

  openSubscriptionSettings(): Promise<void> {
    return Promise.resolve();
  }
}
