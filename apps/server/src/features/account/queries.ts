import type { Account } from '@care/domain/account/account';
import { getEffectivePlan } from '@care/domain/plans/plan';

import type { Transaction } from '../../database/transaction.ts';

export type AccountChanges = Partial<Pick<Account, 'displayName' | 'aiConsentAt'>>;

export async function getAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<Account> {
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'aiConsentAt', 'plan', 'planExpiresAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, plan: getEffectivePlan(user, now) };
}

/** Serializes the user's transactions that check a plan limit before they write. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export async function updateAccount(
  transaction: Transaction,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
}
