import type { BaseRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { CollectionKey } from './versions.ts';
import type { Transaction } from '../database/transaction.ts';

export async function listRecordsById(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  ids: string[],
): Promise<BaseRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<BaseRecord>`
    select * from ${sql.table(collectionName)} where child_id = ${childId} and id = any(${ids})
  `.execute(transaction);
  return rows;
}
