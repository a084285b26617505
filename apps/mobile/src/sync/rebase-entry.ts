import { hasSameContent } from '@care/domain/sync/merge-edits';
import { isNewerRecord, type BaseRecord, type VersionedRecord } from '@care/domain/sync/record';

import type { OutboxEntry } from './outbox.ts';
import { resolveEdits } from './resolve-edits.ts';
import { storeRecords } from './stored-records.ts';
import type { Database } from '../database/database.ts';

/** The stored row in a push result. */
interface ServerCopy {
  record: VersionedRecord;
  isFromBackup?: boolean;
}

/** Lists the versions from which both the pending row and the server's copy can derive. */
function listCommonBases(
  { collection, baseRecords, isDiverged }: OutboxEntry,
  { record: serverRecord, isFromBackup }: ServerCopy,
): BaseRecord[] {
  const [firstBase] = baseRecords;
  const isOlderThanBase = firstBase !== undefined && isNewerRecord(firstBase, serverRecord);
  if (isOlderThanBase && isFromBackup) return [serverRecord];
  if (!isOlderThanBase && !isDiverged) return baseRecords;
  return baseRecords.filter((base) => hasSameContent(collection, base, serverRecord));
}

/** Merges the server's copy into the later, pending row, which then edits that version. */
export async function rebaseEntry(
  transaction: Database,
  entry: OutboxEntry,
  serverCopy: ServerCopy,
): Promise<void> {
  const serverRecord = serverCopy.record;
  const record = await resolveEdits(transaction, entry, {
    baseRecords: listCommonBases(entry, serverCopy),
    earlierRecord: serverRecord,
    laterRecord: entry.record,
  });
  await storeRecords(transaction, entry, [{ ...record, version: serverRecord.version }]);
  await transaction
    .updateTable('outbox')
    .set({
      serverRecord: JSON.stringify(serverRecord),
      baseRecords: JSON.stringify([serverRecord]),
      isDiverged: 0,
    })
    .where('sequence', '=', entry.sequence)
    .execute();
}
