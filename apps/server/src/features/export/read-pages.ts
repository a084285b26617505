import type { Child } from '@care/domain/children/child';
import { hasAllRights } from '@care/domain/memberships/rights';
import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';
import { sql, type RawBuilder } from 'kysely';

import type { Tables } from '../../database/database.ts';
import { listColumns, selectFields } from '../../database/json-fields.ts';
import type { RunTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireChildAccess } from '../../http/require-access.ts';
import { buildDeletedRecordCondition } from '../deletion/deleted-record-condition.ts';

export const EXPORT_PAGE_SIZE = 2000;

export interface ChildScope {
  /** The child, with the user's rights when the export began. */
  child: Child;
  runTransaction: RunTransaction;
}

interface PageQuery {
  tableName: keyof Tables;
  sortField: string;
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

function runCheckedTransaction<Result>(
  { child, runTransaction }: ChildScope,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(async (transaction) => {
    await requireUnreducedRights(transaction, child);
    return callback(transaction);
  });
}

/**
 * Yields pages of JSON objects, separated by a comma and a line break. PostgreSQL writes the JSON.
 *
 * Each page has its own transaction, so that none is open while the client receives it. The ids are
 * sorted once, so a row that is edited meanwhile is neither skipped nor repeated.
 */
export async function* readJsonPages(
  scope: ChildScope,
  { tableName, sortField, condition = sql`true` }: PageQuery,
): AsyncGenerator<string> {
  const table = sql.table(tableName);
  const source = sql`${table} where child_id = ${scope.child.id} and ${condition}`;
  const sortKey = sql`${sql.ref(sortField)}, id`;
  const keyQuery = sql<{ id: unknown }>`select id from ${source} order by ${sortKey}`;
  const { keys, fieldList } = await runCheckedTransaction(scope, async (transaction) => ({
    keys: (await keyQuery.execute(transaction)).rows,
    fieldList: selectFields(await listColumns(transaction, tableName)),
  }));

  for (let offset = 0; offset < keys.length; offset += EXPORT_PAGE_SIZE) {
    const keysJson = JSON.stringify(keys.slice(offset, offset + EXPORT_PAGE_SIZE));
    // Given a long array, the planner can choose to scan all of the child's rows for each page.
    const ids = sql`select id from json_populate_recordset(null::${table}, ${keysJson})`;
    const pageQuery = sql<{ json: string | null }>`
      select string_agg(to_json(record)::text, E',\\n') as json
      from (select ${fieldList} from ${source} and id in (${ids}) order by ${sortKey}) as record
    `;
    const { rows } = await runCheckedTransaction(scope, (transaction) =>
      pageQuery.execute(transaction),
    );
    if (rows[0]?.json) yield rows[0].json;
  }
}

/** Omits deleted records. Yields nothing for a collection that the user may not view. */
export function readRecordJsonPages(
  scope: ChildScope,
  collectionName: CollectionName,
  sortField: string,
): AsyncGenerator<string> {
  const condition = sql<boolean>`not ${buildDeletedRecordCondition(collectionName)}`;
  return readJsonPages(scope, { tableName: collectionName, sortField, condition });
}

export async function* readRecordPages<Name extends CollectionName>(
  scope: ChildScope,
  collectionName: Name,
  sortField: keyof CollectionRecords[Name] & string,
): AsyncGenerator<CollectionRecords[Name][]> {
  for await (const json of readRecordJsonPages(scope, collectionName, sortField)) {
    yield JSON.parse(`[${json}]`) as CollectionRecords[Name][];
  }
}
