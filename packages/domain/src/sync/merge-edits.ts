import { writableCollections, type WritableCollectionName } from './collections.ts';
import type { BaseRecord } from './record.ts';
import { validateInput } from '../validation/validate-input.ts';

/** Two versions of a record that each started from `baseRecord`. */
export interface ConcurrentEdits {
  baseRecord: BaseRecord;
  earlierRecord: BaseRecord;
  laterRecord: BaseRecord;
}

type Fields = Record<string, unknown>;

function listChangedFields(
  collectionName: WritableCollectionName,
  before: Fields,
  after: Fields,
): string[] {
  return Object.keys(writableCollections[collectionName].schema.fields).filter(
    (name) => name !== 'updatedAt' && JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
}

export function hasSameContent(
  collectionName: WritableCollectionName,
  record: BaseRecord,
  otherRecord: BaseRecord,
): boolean {
  if (record.deletedAt !== null && otherRecord.deletedAt !== null) return true;
  return listChangedFields(collectionName, record, otherRecord).length === 0;
}

/** Returns `laterRecord` with the changes of `earlierRecord`, or null if the two conflict. */
export function mergeEdits(
  collectionName: WritableCollectionName,
  { baseRecord, earlierRecord, laterRecord }: ConcurrentEdits,
): BaseRecord | null {
  if (hasSameContent(collectionName, earlierRecord, baseRecord)) return laterRecord;
  if (hasSameContent(collectionName, earlierRecord, laterRecord)) return laterRecord;
  if (earlierRecord.deletedAt !== null || laterRecord.deletedAt !== null) return null;

  const earlierFields: Fields = earlierRecord;
  const earlierChanges = listChangedFields(collectionName, baseRecord, earlierRecord);
  const mergedRecord = {
    ...laterRecord,
    ...Object.fromEntries(earlierChanges.map((name) => [name, earlierFields[name]])),
  };

  const laterChanges = listChangedFields(collectionName, baseRecord, laterRecord);
  const undoesLaterChange = listChangedFields(collectionName, laterRecord, mergedRecord).some(
    (name) => laterChanges.includes(name),
  );
  const { isValid } = validateInput<BaseRecord>(
    writableCollections[collectionName].schema,
    mergedRecord,
  );
  return isValid && !undoesLaterChange ? mergedRecord : null;
}
