import type { Plan } from './plan.ts';
import { comparePlans, productPlans, type ProductId, type Store } from './products.ts';

/** What a store subscription grants, until `expiresAt`. */
export interface Entitlement {
  store: Store;
  productId: ProductId;
  expiresAt: string;
  isAutoRenewing: boolean;
}

/** Returns the unexpired entitlement with the highest plan and, of those, the latest expiry. */
export function selectEntitlement(entitlements: Entitlement[], now: Date): Entitlement | null {
  const [entitlement] = entitlements
    .filter(({ expiresAt }) => new Date(expiresAt) > now)
    .sort(
      (first, second) =>
        comparePlans(productPlans[second.productId], productPlans[first.productId]) ||
        Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
    );
  return entitlement ?? null;
}

/** `grantedPlan` needs no subscription and never expires. Only a higher plan replaces it. */
export function resolvePlan(
  grantedPlan: Plan,
  entitlement: Entitlement | null,
): { plan: Plan; planExpiresAt: string | null } {
  if (entitlement && comparePlans(productPlans[entitlement.productId], grantedPlan) > 0) {
    return { plan: productPlans[entitlement.productId], planExpiresAt: entitlement.expiresAt };
  }
  return { plan: grantedPlan, planExpiresAt: null };
}
