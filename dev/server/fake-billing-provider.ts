import type { BillingProvider } from '@care/server/features/plans/billing-provider';

export class FakeBillingProvider implements BillingProvider {}
