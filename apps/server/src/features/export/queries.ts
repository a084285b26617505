import type { Child } from '@care/domain/children/child';
import { hasAllRights } from '@care/domain/memberships/membership';
import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';
import { sql, type RawBuilder } from 'kysely';

import type { Tables } from '../../database/database.ts';
import type { Identity, RunTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireChildAccess } from '../../http/require-access.ts';
import { getAccount, listDevices } from '../account/queries.ts';
import { buildDeletedRecordCondition } from '../deletion/deleted-record-condition.ts';

export const EXPORT_PAGE_SIZE = 1000;
/** A record's compressed size, as CSV and as JSON together. */
const ESTIMATED_RECORD_BYTES = 100;
const ESTIMATED_BASE_BYTES = 8000;

export interface ChildScope {
  /** The child, with the user's rights when the export began. */
  child: Child;
  runTransaction: RunTransaction;
}

interface PageQuery<Row> {
  tableName: keyof Tables;
  sortField: keyof Row & string;
  condition?: RawBuilder<boolean>;
}

/** Row-level security alone would end a file early, and the archive would look complete. */
export async function requireUnreducedRights(
  transaction: Transaction,
  child: Child,
): Promise<void> {
  const { userId, rights } = await requireChildAccess(transaction, child.id);
  if (!hasAllRights(rights, child.rights)) {
    throw new ApiError('FORBIDDEN', `userId=${userId} lost a right for childId=${child.id}`);
  }
}

/** Reads each page in its own transaction, so that none is open while the client receives it. */
export async function* readPages<Row extends { id: unknown }>(
  { child, runTransaction }: ChildScope,
  { tableName, sortField, condition = sql`true` }: PageQuery<Row>,
): AsyncGenerator<Row[]> {
  const sortKey = sql`${sql.ref(sortField)}, id`;
  let cursorCondition = sql`true`;

  while (true) {
    const statement = sql<Row>`
      select * from ${sql.table(tableName)}
      where child_id = ${child.id} and ${condition} and ${cursorCondition}
      order by ${sortKey} limit ${EXPORT_PAGE_SIZE}
    `;
    const { rows } = await runTransaction(async (transaction) => {
      await requireUnreducedRights(transaction, child);
      return statement.execute(transaction);
    });

    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    cursorCondition = sql`(${sortKey}) > (${lastRow[sortField]}, ${lastRow.id})`;
  }
}

/** Omits deleted records. Yields nothing for a collection that the user may not view. */
export function readRecordPages<Name extends CollectionName>(
  scope: ChildScope,
  collectionName: Name,
  sortField: keyof CollectionRecords[Name] & string,
): AsyncGenerator<CollectionRecords[Name][]> {
  const condition = sql<boolean>`not ${buildDeletedRecordCondition(collectionName)}`;
  return readPages(scope, { tableName: collectionName, sortField, condition });
}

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

/** A collection's version stands in for its record count, which it never falls below. */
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
