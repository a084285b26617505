// The receipt that FakePurchaseService issues and FakeBillingProvider accepts.
import { isProductId, type ProductId } from '@care/domain/plans/products';

interface FakeReceipt {
  userId: string;
  productId: ProductId;
  expiresAt: string;
}

export function formatFakeReceipt({ userId, productId, expiresAt }: FakeReceipt): string {
  return [userId, productId, expiresAt].join('|');
}

export function parseFakeReceipt(receipt: string): FakeReceipt | null {
  const [userId, productId, expiresAt = ''] = receipt.split('|');
  if (!userId || !isProductId(productId) || Number.isNaN(Date.parse(expiresAt))) return null;
  return { userId, productId, expiresAt };
}
