import type { CollectionName } from '@care/domain/sync/collections';
import { sql } from 'kysely';

import type { Transaction } from '../database/transaction.ts';

export interface CollectionKey<Name extends CollectionName = CollectionName> {
  childId: string;
  collectionName: Name;
}

async function advanceVersion(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  versionCount: number,
): Promise<number> {
  const { version } = await transaction
    .selectNoFrom(
      sql<number>`advance_collection_version(${childId}, ${collectionName}, ${versionCount})`.as(
        'version',
      ),
    )
    .executeTakeFirstOrThrow();
  return version;
}

/**
 * Reserves consecutive versions, one for each row to write, and returns the first. Call it before
 * any other write: it locks the collection until the transaction ends.
 */
export async function reserveVersions(
  transaction: Transaction,
  key: CollectionKey,
  versionCount: number,
): Promise<number> {
  const lastVersion = await advanceVersion(transaction, key, versionCount);
  return lastVersion - versionCount + 1;
}

/** Returns the counter in the last restored backup, or 0. */
export async function getBackupVersion(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
): Promise<number> {
  const { backupVersion } = await transaction
    .selectFrom('visibleCollectionVersions')
    .select('backupVersion')
    .where('childId', '=', childId)
    .where('collection', '=', collectionName)
    .executeTakeFirstOrThrow();
  return backupVersion;
}

/** Makes other writers of the collection wait until the transaction ends. */
export async function lockCollection(transaction: Transaction, key: CollectionKey): Promise<void> {
  await advanceVersion(transaction, key, 0);
}

/** Releases the last reserved versions. A counter above every row would keep devices pulling. */
export async function releaseVersions(
  transaction: Transaction,
  key: CollectionKey,
  versionCount: number,
): Promise<void> {
  if (versionCount > 0) await advanceVersion(transaction, key, -versionCount);
}
