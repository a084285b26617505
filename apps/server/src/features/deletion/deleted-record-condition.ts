import type { CollectionName } from '@care/domain/sync/collections';
import { sql, type RawBuilder } from 'kysely';

/** How a row of each collection that describes medications refers to `medications.id`. */
const medicationReferences: Partial<Record<CollectionName, RawBuilder<boolean>>> = {
  medicationSchedules: sql`medications.id = medication_id`,
  medicationStops: sql`medications.id = medication_id`,
  interactionFlags: sql`medications.id in (medication_id, other_medication_id)`,
  interactionChecks: sql`
    checked_medications @> jsonb_build_array(jsonb_build_object('id', medications.id))
  `,
};

/**
 * Matches the rows of `collectionName` that users no longer see. A deleted medication stays in the
 * dose history while it has a log; otherwise the rows that describe it are deleted with it.
 *
 * `deletedBefore` is compared with `updatedAt`: a device can set any `deletedAt`.
 */
export function buildDeletedRecordCondition(
  collectionName: CollectionName,
  deletedBefore = 'infinity',
): RawBuilder<boolean> {
  const isTombstone = sql<boolean>`(deleted_at is not null and updated_at < ${deletedBefore})`;
  const isDeletedMedication = sql<boolean>`(${isTombstone} and not exists (
    select from dose_logs
    where child_id = medications.child_id and medication_id = medications.id and deleted_at is null
  ))`;

  if (collectionName === 'medications') return isDeletedMedication;
  const medicationReference = medicationReferences[collectionName];
  if (!medicationReference) return isTombstone;

  return sql<boolean>`(${isTombstone} or exists (
    select from medications
    where child_id = ${sql.table(collectionName)}.child_id
      and ${medicationReference} and ${isDeletedMedication}
  ))`;
}
