import { getEffectivePlan, planLimits, type Plan } from '@care/domain/plans/plan';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

export interface OwnerStorage {
  plan: Plan;
  planExpiresAt: string | null;
  usedBytes: number;
}

/** Totals the documents of every child of `ownerId`. Call it as that user, or from a job. */
export async function getUsedStorageBytes(database: Database, ownerId: string): Promise<number> {
  const { usedBytes } = await database
    .selectNoFrom(sql<number>`get_used_storage_bytes(${ownerId})`.as('usedBytes'))
    .executeTakeFirstOrThrow();
  return usedBytes;
}

/** Serializes the uploads to all children of the child's owner, until the transaction ends. */
export function lockOwnerStorage(transaction: Transaction, childId: string): Promise<OwnerStorage> {
  return transaction
    .selectFrom(sql<OwnerStorage>`lock_owner_storage(${childId})`.as('storage'))
    .selectAll()
    .executeTakeFirstOrThrow();
}

export function requireFreeStorage(storage: OwnerStorage, sizeBytes: number, now: Date): void {
  const plan = getEffectivePlan(storage, now);
  if (storage.usedBytes + sizeBytes > planLimits[plan].storageBytes) {
    throw new ApiError(
      'STORAGE_QUOTA_EXCEEDED',
      `sizeBytes=${sizeBytes} exceeds the remaining storage of plan=${plan}`,
    );
  }
}
