import { listArchiveChanges, type ArchiveState } from '@care/domain/plans/child-limit';
import { resolvePlan } from '@care/domain/plans/entitlement';
import type { Plan } from '@care/domain/plans/plan';

import { enqueueArchiveNotice } from './archive-notice.ts';
import { findEntitlement } from './queries.ts';
import type { ServerContext, ServerJob } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';

/** Locks the user's row, as the creation of a child does. */
async function updateUserPlan(transaction: Transaction, userId: string, now: Date): Promise<Plan> {
  const user = await transaction
    .selectFrom('users')
    .select(['plan', 'planExpiresAt', 'grantedPlan'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return 'free';

  const grantedPlan = user.planExpiresAt === null ? user.plan : user.grantedPlan;
  const { plan, planExpiresAt } = resolvePlan(
    grantedPlan,
    await findEntitlement(transaction, userId, now),
  );
  await transaction
    .updateTable('users')
    .set({ plan, planExpiresAt, grantedPlan })
    .where('id', '=', userId)
    .execute();
  return plan;
}

async function saveArchiveState(
  transaction: Transaction,
  { id, archived, archivedPeriods }: ArchiveState,
): Promise<void> {
  await transaction
    .updateTable('children')
    .set({ archived, archivedPeriods: JSON.stringify(archivedPeriods) })
    .where('id', '=', id)
    .execute();
}

/**
 * Derives the user's plan from the stored subscriptions, then archives or restores children to fit
 * it. Idempotent. It opens its own transaction, outside row-level security.
 */
export async function applyPlan(
  { database, clock, changePublisher }: ServerContext,
  userId: string,
  preferredChildIds: string[] = [],
): Promise<void> {
  const childIds = await database.transaction().execute(async (transaction) => {
    const now = clock.getTime();
    const plan = await updateUserPlan(transaction, userId, now);
    const ownedChildren = await transaction
      .selectFrom('children')
      .select(['id', 'archived', 'archivedPeriods', 'createdAt'])
      .where('ownerId', '=', userId)
      .where('deletedAt', 'is', null)
      .execute();

    const changes = listArchiveChanges({ ownedChildren, plan, preferredChildIds, now });
    for (const change of changes) await saveArchiveState(transaction, change);

    const isOwnerChoice = preferredChildIds.length > 0;
    if (!isOwnerChoice && changes.some(({ archived }) => archived)) {
      await enqueueArchiveNotice(transaction, userId);
    }
    return ownedChildren.map(({ id }) => id);
  });

  await changePublisher.publishUserChange(userId);
  for (const childId of childIds) await changePublisher.publishChildChange(childId);
}

export const applyPlanJob: ServerJob<{ userId: string }> = {
  name: 'applyPlan',
  run: (context, { userId }) => applyPlan(context, userId),
};
