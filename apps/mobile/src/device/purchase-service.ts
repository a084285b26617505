import type { PurchaseService } from '../services/purchase-service.ts';

export function createPurchaseService(): PurchaseService {
  return {};
}
