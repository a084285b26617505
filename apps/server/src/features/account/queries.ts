import type { Account, Device } from '@care/domain/account/account';
import { getEffectivePlan } from '@care/domain/plans/plan';
import { sql } from 'kysely';

import type { Identity, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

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

export function listDevices(
  transaction: Transaction,
  { userId, deviceId }: Identity,
  now: Date,
): Promise<Device[]> {
  return transaction
    .selectFrom('devices')
    .select(['id', 'name', 'createdAt', 'refreshedAt'])
    .select(sql<boolean>`id = ${deviceId}`.as('isCurrent'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('isCurrent', 'desc')
    .orderBy('refreshedAt', 'desc')
    .execute();
}

export async function deleteDevice(
  transaction: Transaction,
  { userId, deviceId }: Identity,
): Promise<void> {
  await transaction
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', '=', deviceId)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('FORBIDDEN', `userId=${userId} has no deviceId=${deviceId}`),
    );
}
