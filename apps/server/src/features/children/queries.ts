import type { Child, ChildProfile } from '@care/domain/children/child';
import { getEffectivePlan } from '@care/domain/plans/plan';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

/** Returns the children that the transaction's user owns, then the others, oldest first. */
export async function listChildren(transaction: Transaction, now: Date): Promise<Child[]> {
  const rows = await transaction
    .selectFrom('accessibleChildren')
    // Row-level security hides the profile from a member without profile:view.
    .leftJoin('childProfiles', 'childProfiles.childId', 'accessibleChildren.id')
    .selectAll('accessibleChildren')
    .select(['birthDate', 'diagnoses', 'school', 'childProfiles.notes', 'emergencyCard'])
    .select(sql<boolean>`are_reminders_enabled(id)`.as('areRemindersEnabled'))
    .orderBy('isOwner', 'desc')
    .orderBy('createdAt')
    .execute();
  const versions = await transaction.selectFrom('visibleCollectionVersions').selectAll().execute();

  return rows.map(({ planExpiresAt, ...row }) => ({
    ...row,
    diagnoses: row.diagnoses ?? [],
    plan: getEffectivePlan({ plan: row.plan, planExpiresAt }, now),
    collectionVersions: Object.fromEntries(
      versions
        .filter(({ childId }) => childId === row.id)
        .map(({ collection, version }) => [collection, version]),
    ),
  }));
}

export async function getChild(
  transaction: Transaction,
  childId: string,
  now: Date,
): Promise<Child> {
  const children = await listChildren(transaction, now);
  const child = children.find(({ id }) => id === childId);
  if (!child) throw new ApiError('FORBIDDEN', `The user has no access to childId=${childId}`);
  return child;
}

/** Does nothing if `id` exists. */
export async function insertChild(
  transaction: Transaction,
  child: Pick<Child, 'id' | 'ownerId' | 'name' | 'timeZone' | 'createdAt'>,
): Promise<void> {
  await transaction
    .insertInto('children')
    .values(child)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function saveChildProfile(
  transaction: Transaction,
  childId: string,
  { name, timeZone, ...profile }: ChildProfile,
): Promise<void> {
  await transaction
    .updateTable('children')
    .set({ name: name.trim(), timeZone })
    .where('id', '=', childId)
    .execute();
  await transaction
    .insertInto('childProfiles')
    .values({ childId, ...profile })
    .onConflict((conflict) => conflict.column('childId').doUpdateSet(profile))
    .execute();
}

export async function listOwnedChildIds(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const children = await transaction
    .selectFrom('children')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  return children.map(({ id }) => id);
}
