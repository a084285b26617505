import { sql } from 'kysely';

import type { Identity, Transaction } from '../../database/transaction.ts';
import { getAccount, listDevices } from '../account/queries.ts';

/** A record's compressed size, as CSV and as JSON together. */
const ESTIMATED_RECORD_BYTES = 100;
const ESTIMATED_BASE_BYTES = 8000;

export async function loadAccountDetails(
  transaction: Transaction,
  identity: Identity,
  now: Date,
): Promise<object> {
  const registration = await transaction
    .selectFrom('users')
    .select(['birthDate', 'region', 'createdAt'])
    .where('id', '=', identity.userId)
    .executeTakeFirstOrThrow();
  const aiUsage = await transaction
    .selectFrom('aiUsage')
    .select(['month', 'requests'])
    .where('userId', '=', identity.userId)
    .orderBy('month')
    .execute();
  const passkeys = await transaction
    .selectFrom('passkeys')
    .select(['deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', identity.userId)
    .execute();
  const subscriptions = await transaction
    .selectFrom('subscriptions')
    .select(['store', 'productId', 'expiresAt', 'isAutoRenewing'])
    .where('userId', '=', identity.userId)
    .execute();

  return {
    ...(await getAccount(transaction, identity.userId, now)),
    ...registration,
    devices: await listDevices(transaction, identity, now),
    passkeys,
    subscriptions,
    aiUsage,
  };
}

/** Uses each collection's version as an upper bound of its record count. */
export async function estimateExportBytes(transaction: Transaction): Promise<number> {
  const { recordCount, documentBytes } = await transaction
    .selectNoFrom([
      sql<number>`(select coalesce(sum(version), 0) from visible_collection_versions)`.as(
        'recordCount',
      ),
      sql<number>`(
        select coalesce(sum(size_bytes), 0) from documents
        where child_id in (select get_accessible_child_ids()) and deleted_at is null
      )`.as('documentBytes'),
    ])
    .executeTakeFirstOrThrow();
  return ESTIMATED_BASE_BYTES + recordCount * ESTIMATED_RECORD_BYTES + documentBytes;
}
