import {
  writableCollections,
  type WritableCollection,
  type WritableCollectionName,
} from './collections.ts';
import type { BaseRecord } from './record.ts';
import { copyDeclaredKeys, validateInput } from '../validation/validate-input.ts';

export interface ConcurrentEdits {
  /** The versions that `laterRecord` replaced. `earlierRecord` started from one of them. */
  baseRecords: BaseRecord[];
  earlierRecord: BaseRecord;
  laterRecord: BaseRecord;
}

type Fields = Record<string, unknown>;

/** Orders an object's keys as `schema` does, because PostgreSQL's jsonb reorders them. */
function serializeField(schema: unknown, value: unknown): string {
  return JSON.stringify(copyDeclaredKeys(schema, value));
}

function listChangedFields(
  collectionName: WritableCollectionName,
  before: Fields,
  after: Fields,
): string[] {
  return Object.entries(writableCollections[collectionName].schema.fields)
    .filter(
      ([name, field]) => serializeField(field, before[name]) !== serializeField(field, after[name]),
    )
    .map(([name]) => name)
    .filter((name) => name !== 'updatedAt');
}

export function hasSameContent(
  collectionName: WritableCollectionName,
  record: BaseRecord,
  otherRecord: BaseRecord,
): boolean {
  if (record.deletedAt !== null && otherRecord.deletedAt !== null) return true;
  return listChangedFields(collectionName, record, otherRecord).length === 0;
}

/** Lists the fields whose earlier value is in none of `baseRecords`, with their dependent fields. */
function listEarlierChanges(
  collectionName: WritableCollectionName,
  { baseRecords, earlierRecord }: ConcurrentEdits,
): string[] {
  const { dependentFields = [] }: WritableCollection = writableCollections[collectionName];
  const changesByBase = baseRecords.map((base) =>
    listChangedFields(collectionName, base, earlierRecord),
  );
  const names = changesByBase
    .flat()
    .filter((name) => changesByBase.every((changes) => changes.includes(name)));
  return names.some((name) => dependentFields.includes(name))
    ? [...names, ...dependentFields]
    : names;
}

/** Returns `laterRecord` with the changes of `earlierRecord`, or null if the two conflict. */
export function mergeEdits(
  collectionName: WritableCollectionName,
  edits: ConcurrentEdits,
): BaseRecord | null {
  const { baseRecords, earlierRecord, laterRecord } = edits;
  const hasSeenEarlierRecord = [...baseRecords, laterRecord].some((record) =>
    hasSameContent(collectionName, earlierRecord, record),
  );
  if (hasSeenEarlierRecord) return laterRecord;
  if (baseRecords.length === 0) return null;
  if (earlierRecord.deletedAt !== null || laterRecord.deletedAt !== null) return null;

  const earlierFields: Fields = earlierRecord;
  const earlierChanges = listEarlierChanges(collectionName, edits);
  const mergedRecord = {
    ...laterRecord,
    ...Object.fromEntries(earlierChanges.map((name) => [name, earlierFields[name]])),
  };

  const laterChanges = baseRecords.flatMap((base) =>
    listChangedFields(collectionName, base, laterRecord),
  );
  const undoesLaterChange = listChangedFields(collectionName, laterRecord, mergedRecord).some(
    (name) => laterChanges.includes(name),
  );
  const { isValid } = validateInput<BaseRecord>(
    writableCollections[collectionName].schema,
    mergedRecord,
  );
  return isValid && !undoesLaterChange ? mergedRecord : null;
}
