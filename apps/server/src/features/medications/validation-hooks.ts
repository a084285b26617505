// A device keeps a rejected write only in its "Not saved" list. These rules therefore judge a write
// as of its updatedAt, and skip writes that cannot change the stored row.
import { canChangeDoseLog } from '@care/domain/medications/dose-log';
import { getEarliestEffectiveDate } from '@care/domain/medications/effective-date';
import type { PushedRecord } from '@care/domain/sync/collections';
import { isNewerRecord } from '@care/domain/sync/record';
import { getLocalDate } from '@care/domain/time/time-zones';
import { sql } from 'kysely';

import type { AnyPushHook, PushScope, RecordRejection } from '../../sync/push-hook.ts';

type PushedSchedule = PushedRecord<'medicationSchedules'>;

/**
 * After a backup is restored, each user's device pushes its rows again, in any order and at any
 * later time. A log can then precede its medication, so rules across collections no longer apply.
 */
async function dropRejectionsIfRestored(
  { transaction, access }: PushScope,
  rejections: RecordRejection[],
): Promise<RecordRejection[]> {
  if (rejections.length === 0) return [];
  const { rows } = await sql`
    select 1 from children, sync_state
    where children.id = ${access.childId} and initial_sync_epoch <> sync_epoch
  `.execute(transaction);
  return rows.length > 0 ? [] : rejections;
}

async function findUnknownMedications(
  scope: PushScope,
  records: { id: string; medicationId: string }[],
): Promise<RecordRejection[]> {
  // A deleted medication counts as known: an offline device can still have recorded its dose.
  const medications = await scope.transaction
    .selectFrom('medications')
    .select('id')
    .where('childId', '=', scope.access.childId)
    .execute();
  const knownIds = new Set(medications.map(({ id }) => id));

  const rejections = records
    .filter(({ medicationId }) => !knownIds.has(medicationId))
    .map(({ id, medicationId }): RecordRejection => ({
      id,
      errorCode: 'UNKNOWN_MEDICATION',
      message: `childId=${scope.access.childId} has no medicationId=${medicationId}`,
    }));
  return dropRejectionsIfRestored(scope, rejections);
}

async function isBackdated(
  { transaction, access }: PushScope,
  { medicationId, updatedAt, times }: PushedSchedule,
  firstAffectedDate: string,
): Promise<boolean> {
  const entryDate = getLocalDate(updatedAt, access.timeZone);
  if (firstAffectedDate > entryDate) return false;

  const earlierLogs = transaction
    .selectFrom('doseLogs')
    .select(['scheduledDate', 'scheduledTime'])
    .where('childId', '=', access.childId)
    .where('medicationId', '=', medicationId)
    .where('deletedAt', 'is', null)
    .where('recordedAt', '<', updatedAt);
  const doseLogs = [
    ...(await earlierLogs.limit(1).execute()),
    ...(await earlierLogs.where('scheduledDate', '=', entryDate).execute()),
  ];
  const earliestDate = getEarliestEffectiveDate({ entryDate, times, doseLogs });
  if (earliestDate === null || firstAffectedDate >= earliestDate) return false;

  // Days before createdAt hold no doses. A correction on the day of entry therefore stands, even if
  // its device had not yet pulled the first log.
  const medication = await transaction
    .selectFrom('medications')
    .select('createdAt')
    .where('childId', '=', access.childId)
    .where('id', '=', medicationId)
    .executeTakeFirst();
  return (
    medication !== undefined && getLocalDate(medication.createdAt, access.timeZone) < earliestDate
  );
}

async function findBackdatedSchedules(
  scope: PushScope,
  schedules: PushedSchedule[],
): Promise<RecordRejection[]> {
  const storedSchedules = await scope.transaction
    .selectFrom('medicationSchedules')
    .select(['id', 'updatedAt', 'effectiveDate'])
    .where('childId', '=', scope.access.childId)
    .where(
      'id',
      'in',
      schedules.map(({ id }) => id),
    )
    .execute();

  const rejections: RecordRejection[] = [];
  for (const schedule of schedules) {
    const stored = storedSchedules.find(({ id }) => id === schedule.id);
    if (stored && !isNewerRecord(schedule, stored)) continue;

    // Editing or deleting a stored schedule also changes the days that it covered.
    const date =
      stored && stored.effectiveDate < schedule.effectiveDate
        ? stored.effectiveDate
        : schedule.effectiveDate;
    if (await isBackdated(scope, schedule, date)) {
      const message = `effectiveDate=${date} changes days recorded before updatedAt=${schedule.updatedAt}`;
      rejections.push({ id: schedule.id, errorCode: 'SCHEDULE_BACKDATED', message });
    }
  }
  return dropRejectionsIfRestored(scope, rejections);
}

async function findForbiddenLogChanges(
  { transaction, access }: PushScope,
  doseLogs: PushedRecord<'doseLogs'>[],
): Promise<RecordRejection[]> {
  const storedLogs = await transaction
    .selectFrom('doseLogs')
    .select(['id', 'updatedAt', 'recordedBy'])
    .where('childId', '=', access.childId)
    .where(
      'id',
      'in',
      doseLogs.map(({ id }) => id),
    )
    .execute();

  return storedLogs
    .filter((stored) => !canChangeDoseLog(access, access.userId, stored))
    .filter((stored) =>
      doseLogs.some((doseLog) => doseLog.id === stored.id && isNewerRecord(doseLog, stored)),
    )
    .map(({ id }) => ({
      id,
      errorCode: 'FORBIDDEN',
      message: `userId=${access.userId} lacks meds:edit for another user's doseLogId=${id}`,
    }));
}

export const validationHooks: AnyPushHook[] = [
  { collectionName: 'medicationSchedules', findRejections: findUnknownMedications },
  { collectionName: 'medicationSchedules', findRejections: findBackdatedSchedules },
  { collectionName: 'medicationStops', findRejections: findUnknownMedications },
  { collectionName: 'doseLogs', findRejections: findUnknownMedications },
  { collectionName: 'doseLogs', findRejections: findForbiddenLogChanges },
];
