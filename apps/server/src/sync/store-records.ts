import { eraseTombstoneContent } from '@care/domain/deletion/erased-content';
import type { WritableCollectionName } from '@care/domain/sync/collections';
import type { ExpectedVersion, PushConflict, PushResult } from '@care/domain/sync/endpoints';
import { isNewerRecord, type BaseRecord, type VersionedRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { PushScope, RecordRejection } from './push-hook.ts';
import type { UpsertRecords } from './upsert-records.ts';
import {
  getBackupVersion,
  lockCollection,
  releaseVersions,
  type CollectionKey,
} from './versions.ts';
import type { Transaction } from '../database/transaction.ts';

/** A collection and its PushHooks, with their record types widened to BaseRecord. */
export interface PushTarget {
  collectionName: WritableCollectionName;
  upsertRecords: UpsertRecords;
  hooks: {
    findRejections?(scope: PushScope, records: BaseRecord[]): Promise<RecordRejection[]>;
    onRecordsAccepted?(scope: PushScope, records: BaseRecord[]): Promise<void>;
    onRecordsApplied?(scope: PushScope, records: BaseRecord[]): Promise<void>;
  }[];
}

/** `records` have passed the schema, and their ids are distinct. */
interface RecordBatch {
  records: BaseRecord[];
  expectedVersions: ExpectedVersion[];
}

function excludeById(records: BaseRecord[], excluded: { id: string }[]): BaseRecord[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
}

async function listStoredRows(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  records: { id: string }[],
): Promise<VersionedRecord[]> {
  if (records.length === 0) return [];
  const ids = records.map(({ id }) => id);
  const { rows } = await sql<VersionedRecord>`
    select * from ${sql.table(collectionName)} where child_id = ${childId} and id = any(${ids})
  `.execute(transaction);
  return rows;
}

/** Lists the stored rows that `records` would replace although their device has not seen them. */
async function listConflicts(
  transaction: Transaction,
  key: CollectionKey,
  { records, expectedVersions }: RecordBatch,
): Promise<PushConflict[]> {
  const storedRows = await listStoredRows(transaction, key, expectedVersions);
  const conflictingRows = storedRows.filter(
    (row) =>
      expectedVersions.some(({ id, version }) => id === row.id && version !== row.version) &&
      records.some((record) => record.id === row.id && isNewerRecord(record, row)),
  );
  if (conflictingRows.length === 0) return [];

  const backupVersion = await getBackupVersion(transaction, key);
  return conflictingRows.map((record) => ({
    id: record.id,
    status: 'conflict',
    record,
    isFromBackup: record.version <= backupVersion,
  }));
}

/** Writes `records` by last write wins. */
async function applyRecords(
  scope: PushScope,
  { collectionName, upsertRecords, hooks }: PushTarget,
  records: BaseRecord[],
): Promise<PushResult[]> {
  const { transaction, access } = scope;
  const key = { childId: access.childId, collectionName };
  for (const hook of hooks) await hook.onRecordsAccepted?.(scope, records);

  const appliedRows = await upsertRecords(transaction, access.childId, records);
  const appliedIds = new Set(appliedRows.map(({ id }) => id));
  const usedVersionCount = records.findLastIndex(({ id }) => appliedIds.has(id)) + 1;
  await releaseVersions(transaction, key, records.length - usedVersionCount);

  if (appliedRows.length > 0) {
    for (const hook of hooks) await hook.onRecordsApplied?.(scope, appliedRows);
  }

  const storedRows = await listStoredRows(transaction, key, excludeById(records, appliedRows));
  return [
    ...appliedRows.map((record): PushResult => ({ id: record.id, status: 'applied', record })),
    ...storedRows.map((record): PushResult => ({ id: record.id, status: 'superseded', record })),
  ];
}

/** Returns one result for each record of `batch`, in any order. */
export async function storeRecords(
  scope: PushScope,
  target: PushTarget,
  batch: RecordBatch,
): Promise<PushResult[]> {
  if (batch.records.length === 0) return [];
  const { transaction, access } = scope;
  const { collectionName, hooks } = target;
  const key = { childId: access.childId, collectionName };

  // upsertRecords takes the lock itself, but a check of the stored rows needs it earlier.
  if (hooks.length > 0 || batch.expectedVersions.length > 0) await lockCollection(transaction, key);
  const conflicts = await listConflicts(transaction, key, batch);
  const records = excludeById(batch.records, conflicts);
  if (records.length === 0) return conflicts;

  const rejections: RecordRejection[] = [];
  for (const hook of hooks) {
    rejections.push(...((await hook.findRejections?.(scope, records)) ?? []));
  }
  const acceptedRecords = excludeById(records, rejections).map((record) =>
    eraseTombstoneContent(collectionName, record),
  );

  return [
    ...conflicts,
    ...rejections.map((rejection): PushResult => ({ ...rejection, status: 'rejected' })),
    ...(await applyRecords(scope, target, acceptedRecords)),
  ];
}
