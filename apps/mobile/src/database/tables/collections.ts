import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecords,
} from '@care/domain/sync/collections';
import type { GeneratedAlways } from 'kysely';

/**
 * A collection's table stores each record as JSON. Each field listed here is also a generated
 * column, and each list is an index, after `childId`, over the records that are not deleted.
 */
const collectionIndexes = {
  notes: [
    ['occurredDate', 'occurredAt'],
    ['category', 'occurredDate', 'occurredAt'],
    ['isMilestone', 'occurredDate'],
  ],
  measurements: [['measuredDate']],
  medications: [],
  medicationSchedules: [['medicationId']],
  medicationStops: [['medicationId']],
  schoolBreaks: [['endDate']],
  doseLogs: [['scheduledDate'], ['medicationId', 'administeredAt'], ['administeredAt']],
  events: [['startAt'], ['endAt', 'startAt'], ['seriesId', 'startAt'], ['type', 'done', 'startAt']],
  documents: [['kind']],
  interactionFlags: [],
  interactionChecks: [],
} satisfies { [Name in CollectionName]: (keyof CollectionRecords[Name])[][] };

type GeneratedField<Name extends CollectionName> = (
  (typeof collectionIndexes)[Name][number][number] | 'deletedAt'
) &
  keyof CollectionRecords[Name];

/** SQLite represents a boolean as 0 or 1. */
type ColumnValue<Value> = Value extends boolean ? number : Value;

export type CollectionTables = {
  [Name in CollectionName]: { childId: string; id: string; record: string } & {
    [Field in GeneratedField<Name>]: GeneratedAlways<ColumnValue<CollectionRecords[Name][Field]>>;
  };
};

function buildStatements(tableName: CollectionName): string[] {
  const indexes: string[][] = collectionIndexes[tableName];
  const generatedColumns = [...new Set(['deletedAt', ...indexes.flat()])].map(
    (field) => `${field} as (record ->> '${field}') stored`,
  );

  return [
    `create table ${tableName} (
      childId text not null, id text not null, record text not null,
      ${generatedColumns.join(', ')}, primary key (childId, id)
    )`,
    ...indexes.map(
      (fields) => `create index ${tableName}_${fields.join('_')}
        on ${tableName} (childId, ${fields.join(', ')}) where deletedAt is null`,
    ),
  ];
}

export const collectionTableStatements = COLLECTION_NAMES.flatMap(buildStatements);
