import { formatFakeReceipt } from '@care/dev-server/fake-receipt';

export function buildPurchaseBody({ userId }, productId = 'pro_yearly') {
  const expiresAt = '2099-01-01T00:00:00.000Z';
  const receipt = formatFakeReceipt({ userId, productId, expiresAt });
  return { store: 'appStore', receipt };
}
