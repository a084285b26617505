import { eraseTombstoneContent } from '@care/domain/deletion/erased-content';
import { hasClockSkew } from '@care/domain/sync/clock-skew';
import {
  writableCollections,
  type WritableCollection,
  type WritableCollectionName,
} from '@care/domain/sync/collections';
import type { PushResult } from '@care/domain/sync/endpoints';
import { isNewerRecord, type BaseRecord } from '@care/domain/sync/record';
import { idField } from '@care/domain/validation/fields';
import { validateInput } from '@care/domain/validation/validate-input';
import { object } from 'yup';

import type { PushScope, RecordRejection } from './push-hook.ts';
import { listRecordsById } from './record-queries.ts';
import type { UpsertRecords } from './upsert-records.ts';
import { lockCollection, releaseVersions } from './versions.ts';

const recordIdSchema = object({ id: idField });

type Rejection = Extract<PushResult, { status: 'rejected' }>;
type CheckedInput = Rejection | { status: 'valid'; record: BaseRecord };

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

function checkInput({ schema }: WritableCollection, input: unknown, now: Date): CheckedInput {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    const idResult = validateInput(recordIdSchema, input);
    const id = idResult.isValid ? idResult.value.id : null;
    return { id, status: 'rejected', errorCode: 'INVALID_RECORD', message: result.description };
  }

  const { id, updatedAt } = result.value;
  if (hasClockSkew(updatedAt, now)) {
    const message = `updatedAt=${updatedAt} is over 5 minutes after ${now.toISOString()}`;
    return { id, status: 'rejected', errorCode: 'CLOCK_SKEW', message };
  }
  return { status: 'valid', record: result.value };
}

/** Keeps the greatest `updatedAt` of each id: one upsert cannot write a row twice. */
function deduplicateRecords(records: BaseRecord[]): BaseRecord[] {
  const latestById = new Map<string, BaseRecord>();
  for (const record of records) {
    const latest = latestById.get(record.id);
    if (!latest || isNewerRecord(record, latest)) {
      latestById.set(record.id, record);
    }
  }
  return [...latestById.values()];
}

/** Returns one result for each of `records`, whose ids are distinct, in any order. */
async function storeRecords(
  scope: PushScope,
  { collectionName, upsertRecords, hooks }: PushTarget,
  records: BaseRecord[],
): Promise<PushResult[]> {
  if (records.length === 0) return [];
  const { transaction, access } = scope;
  const key = { childId: access.childId, collectionName };
  // upsertRecords takes the lock itself, but a hook needs it before it reads.
  if (hooks.length > 0) await lockCollection(transaction, key);

  const rejections: RecordRejection[] = [];
  for (const hook of hooks)
    rejections.push(...((await hook.findRejections?.(scope, records)) ?? []));
  const rejectedIds = new Set(rejections.map(({ id }) => id));
  const acceptedRecords = records
    .filter(({ id }) => !rejectedIds.has(id))
    .map((record) => eraseTombstoneContent(collectionName, record));
  for (const hook of hooks) await hook.onRecordsAccepted?.(scope, acceptedRecords);

  const appliedRows = await upsertRecords(transaction, access.childId, acceptedRecords);
  const appliedIds = new Set(appliedRows.map(({ id }) => id));
  const usedVersionCount = acceptedRecords.findLastIndex(({ id }) => appliedIds.has(id)) + 1;
  await releaseVersions(transaction, key, acceptedRecords.length - usedVersionCount);
  if (appliedRows.length > 0) {
    for (const hook of hooks) await hook.onRecordsApplied?.(scope, appliedRows);
  }

  const supersededIds = acceptedRecords.map(({ id }) => id).filter((id) => !appliedIds.has(id));
  const storedRows = await listRecordsById(transaction, key, supersededIds);

  return [
    ...rejections.map((rejection): PushResult => ({ ...rejection, status: 'rejected' })),
    ...appliedRows.map((record): PushResult => ({ id: record.id, status: 'applied', record })),
    ...storedRows.map((record): PushResult => ({ id: record.id, status: 'superseded', record })),
  ];
}

/** Applies `inputs` by last write wins, and returns one result for each, in the same order. */
export async function pushRecords(
  scope: PushScope,
  target: PushTarget,
  inputs: unknown[],
): Promise<PushResult[]> {
  const collection = writableCollections[target.collectionName];
  const checkedInputs = inputs.map((input) => checkInput(collection, input, scope.now));
  const records = deduplicateRecords(
    checkedInputs.filter((input) => input.status === 'valid').map(({ record }) => record),
  );
  const results = await storeRecords(scope, target, records);
  const resultsById = new Map(results.map((result) => [result.id, result]));

  return checkedInputs.map((input) => {
    if (input.status === 'rejected') return input;
    const result = resultsById.get(input.record.id);
    if (!result) throw new Error(`No push result for id=${input.record.id}`);
    const isOlderDuplicate = result.status === 'applied' && !records.includes(input.record);
    return isOlderDuplicate ? { ...result, status: 'superseded' } : result;
  });
}
