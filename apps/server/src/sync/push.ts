import { writableCollections, type WritableCollection } from '@care/domain/sync/collections';
import type { ExpectedVersion, PushResult } from '@care/domain/sync/endpoints';
import { isNewerRecord, type BaseRecord } from '@care/domain/sync/record';
import { MINUTE_MS } from '@care/domain/time/durations';
import { idField } from '@care/domain/validation/fields';
import { validateInput } from '@care/domain/validation/validate-input';
import { object } from 'yup';

import type { PushScope } from './push-hook.ts';
import { storeRecords, type PushTarget } from './store-records.ts';

const MAXIMUM_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const recordIdSchema = object({ id: idField });

type Rejection = Extract<PushResult, { status: 'rejected' }>;
type CheckedInput = Rejection | { status: 'valid'; record: BaseRecord };

function checkInput({ schema }: WritableCollection, input: unknown, now: Date): CheckedInput {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    const idResult = validateInput(recordIdSchema, input);
    const id = idResult.isValid ? idResult.value.id : null;
    return { id, status: 'rejected', errorCode: 'INVALID_RECORD', message: result.description };
  }

  const { id, updatedAt } = result.value;
  if (Date.parse(updatedAt) - now.getTime() > MAXIMUM_CLOCK_SKEW_MS) {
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

/** Applies `inputs` by last write wins, and returns one result for each, in the same order. */
export async function pushRecords(
  scope: PushScope,
  target: PushTarget,
  {
    records: inputs,
    expectedVersions = [],
  }: { records: unknown[]; expectedVersions?: ExpectedVersion[] },
): Promise<PushResult[]> {
  const collection = writableCollections[target.collectionName];
  const checkedInputs = inputs.map((input) => checkInput(collection, input, scope.now));
  const records = deduplicateRecords(
    checkedInputs.filter((input) => input.status === 'valid').map(({ record }) => record),
  );
  const results = await storeRecords(scope, target, { records, expectedVersions });
  const resultsById = new Map(results.map((result) => [result.id, result]));

  return checkedInputs.map((input) => {
    if (input.status === 'rejected') return input;
    const result = resultsById.get(input.record.id);
    if (!result) throw new Error(`No push result for id=${input.record.id}`);
    const isOlderDuplicate = result.status === 'applied' && !records.includes(input.record);
    return isOlderDuplicate ? { ...result, status: 'superseded' } : result;
  });
}
