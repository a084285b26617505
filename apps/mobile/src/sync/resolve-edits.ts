import { mergeEdits, type ConcurrentEdits } from '@care/domain/sync/merge-edits';
import type { BaseRecord } from '@care/domain/sync/record';

import { addUnsavedWrite, type OutboxKey } from './outbox.ts';
import type { Database } from '../database/database.ts';

/** Returns the record to store. In a conflict, `earlierRecord` goes to the "Not saved" list. */
export async function resolveEdits(
  transaction: Database,
  key: OutboxKey,
  edits: ConcurrentEdits,
): Promise<BaseRecord> {
  const mergedRecord = mergeEdits(key.collection, edits);
  if (mergedRecord) return mergedRecord;

  await addUnsavedWrite(transaction, key, edits.earlierRecord, 'OVERWRITTEN');
  return edits.laterRecord;
}
