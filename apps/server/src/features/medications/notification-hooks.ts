import { getDoseLogDate, listTakenLogs, type DoseLog } from '@care/domain/medications/dose-log';
import { listDuplicateDoses } from '@care/domain/medications/duplicate-doses';
import { filterByMedication } from '@care/domain/medications/medication-records';
import { MAXIMUM_INTERVAL_DAY_COUNT } from '@care/domain/medications/medication-schedule';
import type { MedicationStop } from '@care/domain/medications/medication-stop';
import type { SchoolBreak } from '@care/domain/medications/school-break';
import { LOCAL_LOOKAHEAD_MS } from '@care/domain/reminders/local-reminders';
import type { PushedRecord } from '@care/domain/sync/collections';
import { isNewerRecord } from '@care/domain/sync/record';
import { addDays } from '@care/domain/time/dates';
import { addMilliseconds } from '@care/domain/time/durations';
import { getLocalDate } from '@care/domain/time/time-zones';

import {
  notifyDuplicateDoseJob,
  notifyMedicationChangeJob,
  type MedicationChangePayload,
} from './jobs.ts';
import { loadMedicationRecords } from './queries.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { AnyPushHook, PushScope } from '../../sync/push-hook.ts';

function enqueueChangeNotification(
  { transaction, access }: PushScope,
  kind: MedicationChangePayload['kind'],
  medicationId: string | null,
): Promise<void> {
  const payload = { childId: access.childId, changedBy: access.userId, kind, medicationId };
  return enqueueJob(transaction, notifyMedicationChangeJob, payload);
}

/** A moved `startDate` or `endDate` adds or removes doses. */
async function notifyDateChanges(
  scope: PushScope,
  medications: PushedRecord<'medications'>[],
): Promise<void> {
  const storedMedications = await scope.transaction
    .selectFrom('medications')
    .select(['id', 'startDate', 'endDate', 'updatedAt'])
    .where('childId', '=', scope.access.childId)
    .execute();

  for (const medication of medications) {
    const stored = storedMedications.find(({ id }) => id === medication.id);
    if (!stored || !isNewerRecord(medication, stored)) continue;
    if (medication.deletedAt) {
      await enqueueChangeNotification(scope, 'stop', medication.id);
    } else if (medication.startDate !== stored.startDate || medication.endDate !== stored.endDate) {
      await enqueueChangeNotification(scope, 'schedule', medication.id);
    }
  }
}

/** A medication's first schedules are not a change. */
async function notifyScheduleChanges(
  scope: PushScope,
  schedules: PushedRecord<'medicationSchedules'>[],
): Promise<void> {
  const storedSchedules = await scope.transaction
    .selectFrom('medicationSchedules')
    .select(['id', 'medicationId', 'updatedAt'])
    .where('childId', '=', scope.access.childId)
    .execute();

  const changes = schedules.filter((schedule) => {
    const stored = storedSchedules.find(({ id }) => id === schedule.id);
    if (stored) return isNewerRecord(schedule, stored);
    return storedSchedules.some(({ medicationId }) => medicationId === schedule.medicationId);
  });
  for (const medicationId of new Set(changes.map((schedule) => schedule.medicationId))) {
    await enqueueChangeNotification(scope, 'schedule', medicationId);
  }
}

async function notifyStops(scope: PushScope, stops: MedicationStop[]): Promise<void> {
  for (const medicationId of new Set(stops.map((stop) => stop.medicationId))) {
    const isStopped = filterByMedication(stops, medicationId).some(
      ({ endDate }) => endDate === null,
    );
    await enqueueChangeNotification(scope, isStopped ? 'stop' : 'restart', medicationId);
  }
}

async function notifySchoolBreaks(scope: PushScope, schoolBreaks: SchoolBreak[]): Promise<void> {
  const today = getLocalDate(scope.now, scope.access.timeZone);
  const lastDate = getLocalDate(
    addMilliseconds(scope.now, LOCAL_LOOKAHEAD_MS),
    scope.access.timeZone,
  );
  const affectsLocalReminders = schoolBreaks.some(
    ({ startDate, endDate }) => endDate >= today && startDate <= lastDate,
  );
  if (affectsLocalReminders) await enqueueChangeNotification(scope, 'schoolBreak', null);
}

/** The push holds the collection's lock, so of two simultaneous logs the second sees the first. */
async function notifyDuplicateDoses(
  { transaction, access }: PushScope,
  doseLogs: DoseLog[],
): Promise<void> {
  const { childId, timeZone } = access;
  const dates = listTakenLogs(doseLogs)
    .map((doseLog) => getDoseLogDate(doseLog, timeZone))
    .sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return;

  const records = await loadMedicationRecords(
    transaction,
    { id: childId, timeZone },
    {
      startDate: addDays(firstDate, -MAXIMUM_INTERVAL_DAY_COUNT),
      endDate: addDays(lastDate, MAXIMUM_INTERVAL_DAY_COUNT),
    },
  );
  for (const duplicateDose of listDuplicateDoses(records, timeZone)) {
    const doseLogIds = duplicateDose.doseLogs.map(({ id }) => id);
    if (!doseLogs.some(({ id }) => doseLogIds.includes(id))) continue;
    const recorderIds = duplicateDose.doseLogs.map(({ recordedBy }) => recordedBy);
    await enqueueJob(transaction, notifyDuplicateDoseJob, {
      childId,
      date: duplicateDose.date,
      doseLogIds,
      recorderIds,
    });
  }
}

export const notificationHooks: AnyPushHook[] = [
  { collectionName: 'medications', onRecordsAccepted: notifyDateChanges },
  { collectionName: 'medicationSchedules', onRecordsAccepted: notifyScheduleChanges },
  { collectionName: 'medicationStops', onRecordsApplied: notifyStops },
  { collectionName: 'schoolBreaks', onRecordsApplied: notifySchoolBreaks },
  { collectionName: 'doseLogs', onRecordsApplied: notifyDuplicateDoses },
];
