import { selectEntitlement, type Entitlement } from '@care/domain/plans/entitlement';
import { idField } from '@care/domain/validation/fields';
import { sql, type NotNull } from 'kysely';

import type { SubscriptionKey } from './billing-provider.ts';
import type { Database, Tables } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';

export async function findEntitlement(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlement | null> {
  const entitlements = await database
    .selectFrom('subscriptions')
    .select(['store', 'productId', 'expiresAt', 'isAutoRenewing'])
    .where('userId', '=', userId)
    .where('expiresAt', 'is not', null)
    .where((expression) =>
      expression.not(
        expression.exists(
          expression
            .selectFrom('subscriptions as replacements')
            .select('replacements.subscriptionId')
            .whereRef('replacements.replacedSubscriptionId', '=', 'subscriptions.subscriptionId'),
        ),
      ),
    )
    .$narrowType<{ productId: NotNull; expiresAt: NotNull; isAutoRenewing: NotNull }>()
    .execute();
  return selectEntitlement(entitlements, now);
}

/** Returns `userId`, which can be any text, if it names an account that is not deleted. */
export async function findExistingUserId(
  database: Database,
  userId: string | null,
): Promise<string | null> {
  if (!idField.isValidSync(userId)) return null;
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return user?.id ?? null;
}

export async function findSubscriberId(
  database: Database,
  { store, subscriptionId }: SubscriptionKey,
): Promise<string | null> {
  const subscription = await database
    .selectFrom('subscriptions')
    .innerJoin('users', 'users.id', 'subscriptions.userId')
    .select('userId')
    .where('store', '=', store)
    .where('subscriptionId', '=', subscriptionId)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  return subscription?.userId ?? null;
}

/** An advisory lock, because two accounts can claim a subscription that has no row yet. */
export async function lockSubscription(
  transaction: Transaction,
  { store, subscriptionId }: SubscriptionKey,
): Promise<void> {
  const lockName = `subscription:${store}:${subscriptionId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

/** Keeps a stored row with a later `verifiedAt`, so a slow response cannot undo a newer one. */
export async function saveSubscription(
  database: Database,
  row: Tables['subscriptions'],
): Promise<void> {
  await database
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'subscriptionId'])
        .doUpdateSet(row)
        .where('subscriptions.verifiedAt', '<=', row.verifiedAt),
    )
    .execute();
}
