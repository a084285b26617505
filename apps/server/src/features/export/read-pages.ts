import type { Child } from '@care/domain/children/child';
import { hasAllRights } from '@care/domain/memberships/rights';
import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';
import { sql, type RawBuilder } from 'kysely';

import type { Tables } from '../../database/database.ts';
import type { RunTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireChildAccess } from '../../http/require-access.ts';
import { buildDeletedRecordCondition } from '../deletion/deleted-record-condition.ts';

export const EXPORT_PAGE_SIZE = 1000;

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

function readRows<Row>(
  { child, runTransaction }: ChildScope,
  statement: RawBuilder<Row>,
): Promise<Row[]> {
  return runTransaction(async (transaction) => {
    await requireUnreducedRights(transaction, child);
    return (await statement.execute(transaction)).rows;
  });
}

/**
 * Reads each page in its own transaction, so that none is open while the client receives it. The
 * ids are sorted once, so a row that is edited meanwhile is neither skipped nor repeated.
 */
export async function* readPages<Row extends { id: unknown }>(
  scope: ChildScope,
  { tableName, sortField, condition = sql`true` }: PageQuery<Row>,
): AsyncGenerator<Row[]> {
  const source = sql`${sql.table(tableName)} where child_id = ${scope.child.id} and ${condition}`;
  const sortKey = sql`${sql.ref(sortField)}, id`;
  const keys = await readRows(
    scope,
    sql<Pick<Row, 'id'>>`select id from ${source} order by ${sortKey}`,
  );

  for (let offset = 0; offset < keys.length; offset += EXPORT_PAGE_SIZE) {
    const ids = keys.slice(offset, offset + EXPORT_PAGE_SIZE).map(({ id }) => id);
    const rows = await readRows(
      scope,
      sql<Row>`select * from ${source} and id = any (${ids}) order by ${sortKey}`,
    );
    if (rows.length > 0) yield rows;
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
