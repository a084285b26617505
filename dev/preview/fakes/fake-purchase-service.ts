import type { PurchaseService } from '@care/mobile/src/services/purchase-service.ts';

export class FakePurchaseService implements PurchaseService {}
