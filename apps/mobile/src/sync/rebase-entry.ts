import { hasSameContent } from '@care/domain/sync/merge-edits';
import { isNewerRecord, type BaseRecord, type VersionedRecord } from '@care/domain/sync/record';

import type { OutboxEntry } from './outbox.ts';
import { resolveEdits } from './resolve-edits.ts';
import { storeRecords } from './stored-records.ts';
import type { Database } from '../database/database.ts';

/** Lists the versions from which both the pending row and `serverRecord` can derive. */
function listCommonBases(
  { collection, baseRecords, isDiverged }: OutboxEntry,
  serverRecord: VersionedRecord,
): BaseRecord[] {
  const [firstBase] = baseRecords;
  const isOlderThanBase = firstBase !== undefined && isNewerRecord(firstBase, serverRecord);
  if (!isDiverged && !isOlderThanBase) return baseRecords;

  const isFromBackup = isOlderThanBase && serverRecord.version < (firstBase.version ?? 0);
  if (isFromBackup) return [serverRecord];
  return baseRecords.filter((base) => hasSameContent(collection, base, serverRecord));
}

/** Merges `serverRecord` into the later, pending row, and makes it the version that the row edits. */
export async function rebaseEntry(
  transaction: Database,
  entry: OutboxEntry,
  serverRecord: VersionedRecord,
): Promise<void> {
  const record = await resolveEdits(transaction, entry, {
    baseRecords: listCommonBases(entry, serverRecord),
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
