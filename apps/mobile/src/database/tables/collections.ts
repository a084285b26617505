import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecords,
} from '@care/domain/sync/collections';
import type { GeneratedAlways } from 'kysely';

import { buildFoldedText } from '../text-search.ts';

/** The value of `notes.searchText`. */
const NOTE_SEARCH_TEXT = buildFoldedText(`concat_ws(
  ' ', record ->> 'text', record ->> 'tags', record ->> 'antecedent', record ->> 'caregiverResponse'
)`);

/**
 * A collection's table stores each record as JSON. Each field listed here is also a generated
 * column, and each list is an index, after `childId`, over the records that are not deleted.
 */
const collectionIndexes = {
  notes: [
    // Holds every column that Insights and a search read, so that neither decrypts or parses records.
    [
      'occurredDate',
      'occurredAt',
      'category',
      'sleepHours',
      'isNap',
      'moodScore',
      'antecedent',
      'durationMinutes',
      'id',
      'searchText',
    ],
    ['category', 'occurredDate', 'occurredAt'],
    ['isMilestone', 'occurredDate'],
  ],
  measurements: [['measuredDate']],
  medications: [],
  medicationSchedules: [['medicationId']],
  medicationStops: [['medicationId']],
  schoolBreaks: [['endDate']],
  doseLogs: [
    // Finds as-needed logs, and holds every column that adherence reads.
    ['scheduledDate', 'administeredAt', 'scheduledTime', 'medicationId', 'status'],
    ['medicationId', 'administeredAt'],
    ['administeredAt'],
  ],
  events: [['startAt'], ['endAt', 'startAt'], ['seriesId', 'startAt'], ['type', 'done', 'startAt']],
  documents: [['kind']],
  interactionFlags: [],
  interactionChecks: [],
} satisfies { [Name in CollectionName]: (keyof CollectionRecords[Name] | 'searchText')[][] };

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

function buildGeneratedColumn(field: string): string {
  const value = field === 'searchText' ? NOTE_SEARCH_TEXT : `record ->> '${field}'`;
  return `${field} as (${value}) stored`;
}

function buildStatements(tableName: CollectionName): string[] {
  const indexes: string[][] = collectionIndexes[tableName];
  const generatedColumns = [...new Set(['deletedAt', ...indexes.flat()])]
    .filter((field) => field !== 'id')
    .map(buildGeneratedColumn);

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
