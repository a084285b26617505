export interface BillingProvider {}
