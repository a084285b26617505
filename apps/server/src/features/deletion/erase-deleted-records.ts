import { erasedContent } from '@care/domain/deletion/erased-content';
import { TOMBSTONE_RETENTION_DAY_COUNT } from '@care/domain/deletion/retention';
import { COLLECTION_NAMES, type CollectionName } from '@care/domain/sync/collections';
import { addMilliseconds, DAY_MS } from '@care/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';

import { buildDeletedRecordCondition } from './deleted-record-condition.ts';
import type { ServerJob } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CollectionKey } from '../../sync/versions.ts';

interface Erasure {
  assignment: RawBuilder<unknown>;
  condition: RawBuilder<boolean>;
}

/** Removes only the deleted medications: without its entry, a medication shows no warning. */
function buildInteractionCheckErasure(cutoffTime: string): Erasure {
  return {
    assignment: sql`
      checked_medications = to_jsonb(array(
        select checked from jsonb_array_elements(checked_medications) as checked
        where (checked ->> 'id')::uuid not in (
          select id from medications
          where child_id = interaction_checks.child_id
            and ${buildDeletedRecordCondition('medications', cutoffTime)}
        )
      )),
      flag_ids = array(
        select flag_id from unnest(flag_ids) as flag_id
        where flag_id not in (
          select id from interaction_flags
          where child_id = interaction_checks.child_id
            and ${buildDeletedRecordCondition('interactionFlags', cutoffTime)}
        )
      )
    `,
    condition: buildDeletedRecordCondition('interactionChecks', cutoffTime),
  };
}

function buildErasure(collectionName: CollectionName, cutoffTime: string): Erasure {
  if (collectionName === 'interactionChecks') return buildInteractionCheckErasure(cutoffTime);

  const table = sql.table(collectionName);
  const fields = Object.entries(erasedContent[collectionName]);
  const columns = sql.join(fields.map(([name]) => sql.ref(name)));
  const values = sql.join(
    fields.map(([name, value]) => sql`${JSON.stringify(value)}::jsonb as ${sql.ref(name)}`),
  );
  const erasedRow = sql`jsonb_populate_record(
    ${table}, (select to_jsonb(content) from (select ${values}) as content)
  )`;
  const isDeleted = buildDeletedRecordCondition(collectionName, cutoffTime);

  return {
    assignment: sql`
      (${columns}) = (select ${columns} from ${erasedRow}),
      deleted_at = coalesce(deleted_at, ${cutoffTime})
    `,
    condition: sql`${isDeleted} and ${table} is distinct from ${erasedRow}`,
  };
}

/**
 * Each erased row gets a new version, so that devices replace their copies. It keeps its
 * `updatedAt`, so that every conflict has the outcome that it would have had before.
 */
async function eraseRecords(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  { assignment, condition }: Erasure,
): Promise<void> {
  // reserveVersions requires a user. This takes the same lock, which a push waits for.
  const advanceVersion = (versionCount: number): Promise<{ version: number }> =>
    transaction
      .updateTable('collectionVersions')
      .set((expression) => ({ version: expression('version', '+', versionCount) }))
      .where('childId', '=', childId)
      .where('collection', '=', collectionName)
      .returning('version')
      .executeTakeFirstOrThrow();

  const { version } = await advanceVersion(0);
  const table = sql.table(collectionName);
  const { numAffectedRows } = await sql`
    update ${table} set ${assignment}, version = ${version} + erasable.row_number
    from (
      select id, row_number() over () from ${table} where child_id = ${childId} and ${condition}
    ) as erasable
    where child_id = ${childId} and ${table}.id = erasable.id
  `.execute(transaction);
  await advanceVersion(Number(numAffectedRows));
}

export const eraseDeletedRecordsJob: ServerJob = {
  name: 'eraseDeletedRecords',
  cronSchedule: '37 7 * * *',
  async run({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getTime(), -TOMBSTONE_RETENTION_DAY_COUNT * DAY_MS);

    for (const collectionName of COLLECTION_NAMES) {
      const erasure = buildErasure(collectionName, cutoffTime.toISOString());
      const children = await database
        .selectFrom(collectionName)
        .select('childId')
        .distinct()
        .where(erasure.condition)
        .execute();

      for (const { childId } of children) {
        await database
          .transaction()
          .execute((transaction) =>
            eraseRecords(transaction, { childId, collectionName }, erasure),
          );
      }
    }
  },
};
