import type { Entitlement } from '@care/domain/plans/entitlement';

import { applyPlanJob } from './apply-plan.ts';
import type { StoreSubscription, SubscriptionKey } from './billing-provider.ts';
import {
  findExistingUserId,
  findSubscriberId,
  lockSubscription,
  saveSubscription,
} from './queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { findUserEmail } from '../../http/request-guards.ts';
import { enqueueJob } from '../../jobs/job.ts';

async function findPreviousSubscriberId(
  database: Database,
  key: SubscriptionKey,
  { replacedSubscriptionId }: StoreSubscription,
): Promise<string | null> {
  const subscriberId = await findSubscriberId(database, key);
  if (subscriberId || !replacedSubscriptionId) return subscriberId;
  return findSubscriberId(database, { ...key, subscriptionId: replacedSubscriptionId });
}

/** Store reviewers make test purchases against the production server, as can any beta tester. */
async function getGrantedEntitlement(
  { database, reviewerEmail }: Pick<ServerContext, 'database' | 'reviewerEmail'>,
  userId: string,
  { entitlement, isTestPurchase }: StoreSubscription,
): Promise<Entitlement | null> {
  if (!isTestPurchase) return entitlement;
  return (await findUserEmail(database, userId)) === reviewerEmail ? entitlement : null;
}

/**
 * Saves the store's current state of a subscription, and queues `applyPlan` for the users that it
 * affects. The subscription belongs to its purchaser; without one, to its previous subscriber;
 * without either, to `claimantId`. Returns null if the store or no account has it.
 */
export async function refreshSubscription(
  { database, clock, billingProvider, reviewerEmail }: ServerContext,
  key: SubscriptionKey,
  claimantId: string | null = null,
): Promise<{ userId: string; isActive: boolean } | null> {
  const verifiedAt = clock.getTime();
  const subscription = await billingProvider.getSubscription(key);
  if (!subscription) return null;

  const { purchaserId, replacedSubscriptionId } = subscription;
  const result = await database.transaction().execute(async (transaction) => {
    await lockSubscription(transaction, key);
    const previousUserId = await findPreviousSubscriberId(transaction, key, subscription);
    const userId =
      (await findExistingUserId(transaction, purchaserId)) ?? previousUserId ?? claimantId;
    if (!userId) return null;

    const entitlement = await getGrantedEntitlement(
      { database: transaction, reviewerEmail },
      userId,
      subscription,
    );
    await saveSubscription(transaction, {
      ...key,
      userId,
      productId: entitlement?.productId ?? null,
      expiresAt: entitlement?.expiresAt ?? null,
      isAutoRenewing: entitlement?.isAutoRenewing ?? null,
      replacedSubscriptionId,
      verifiedAt: verifiedAt.toISOString(),
    });
    for (const affectedUserId of new Set([userId, previousUserId ?? userId])) {
      await enqueueJob(transaction, applyPlanJob, { userId: affectedUserId });
    }
    const isActive = entitlement !== null && new Date(entitlement.expiresAt) > verifiedAt;
    return { userId, isActive };
  });

  if (result) await subscription.acknowledgePurchase?.();
  return result;
}
