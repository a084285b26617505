import type { BaseRecord } from '@care/domain/sync/record';

import { findStoredRecord } from './stored-records.ts';
import type { CollectionKey } from './sync-context.ts';
import type { Database } from '../database/database.ts';

/**
 * Returns the `baseRecord` that makes a write an edit of `proposal`. Another device of the user can
 * have saved the proposal and changed it, and sync then merges that change.
 */
export async function loadProposalBase(
  database: Database,
  key: CollectionKey,
  proposal: { id: string },
): Promise<BaseRecord> {
  const storedRecord = await findStoredRecord(database, key, proposal.id);
  if (storedRecord?.deletedAt) return storedRecord;
  return { ...proposal, updatedAt: new Date(0).toISOString(), deletedAt: null };
}
