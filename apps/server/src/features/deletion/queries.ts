import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';

/** Returns the ids of the users whose sync manifest changes. */
export async function markAccountDeleted(transaction: Transaction): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select mark_account_deleted() as id`.execute(
    transaction,
  );
  return rows.map(({ id }) => id);
}

/** Returns the ids of the child's members and invited users. */
export async function markChildDeleted(
  transaction: Transaction,
  childId: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select mark_child_deleted(${childId}) as id`.execute(
    transaction,
  );
  return rows.map(({ id }) => id);
}
