import { PLANS, type Plan } from './plan.ts';

export const STORES = ['appStore', 'googlePlay'] as const;

export type Store = (typeof STORES)[number];

const PAID_PLANS = ['core', 'pro'] as const satisfies Plan[];

export type PaidPlan = (typeof PAID_PLANS)[number];

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;

export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The same in App Store Connect and the Play Console. */
export type ProductId = `${PaidPlan}_${BillingPeriod}`;

export const productPlans: Record<ProductId, PaidPlan> = {
  core_monthly: 'core',
  core_yearly: 'core',
  pro_monthly: 'pro',
  pro_yearly: 'pro',
};

export const PRODUCT_IDS = Object.keys(productPlans) as ProductId[];

export function isProductId(value: unknown): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}

/** Positive if `plan` is higher than `otherPlan`, and negative if it is lower. */
export function comparePlans(plan: Plan, otherPlan: Plan): number {
  return PLANS.indexOf(plan) - PLANS.indexOf(otherPlan);
}

/** A plan without `planExpiresAt` needs no subscription, so only a higher one adds anything. */
export function listPurchasablePlans(user: {
  plan: Plan;
  planExpiresAt: string | null;
}): PaidPlan[] {
  return PAID_PLANS.filter(
    (plan) => user.planExpiresAt !== null || comparePlans(plan, user.plan) > 0,
  );
}
