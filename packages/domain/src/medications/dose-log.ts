import type { InferType } from 'yup';

import { medicationScheduleFields } from './medication-schedule.ts';
import { canAccess, type Rights } from '../memberships/rights.ts';
import { recordSchema, type ServerFields } from '../sync/record.ts';
import { getLocalDate } from '../time/time-zones.ts';
import {
  createEnumField,
  createTextField,
  dateField,
  idField,
  instantField,
  timeField,
} from '../validation/fields.ts';

export const doseLogFields = {
  medicationId: idField,
  /** Null, like `scheduledTime`, for an as-needed dose. */
  scheduledDate: dateField.nullable(),
  scheduledTime: timeField.nullable(),
  status: createEnumField(['taken', 'skipped']),
  dose: medicationScheduleFields.dose,
  unit: medicationScheduleFields.unit,
  unitsPerDose: medicationScheduleFields.unitsPerDose,
  comment: createTextField(1000).nullable(),
  administeredAt: instantField.nullable(),
  recordedAt: instantField,
  /** Set when a user confirms that this log and another describe a single administration. */
  sameDoseAsLogId: idField.nullable(),
};

export const doseLogSchema = recordSchema
  .shape(doseLogFields)
  .test(
    'scheduledDateAndTime',
    (log) => (log.scheduledDate === null) === (log.scheduledTime === null),
  )
  .test('skippedIsScheduled', (log) => log.status !== 'skipped' || log.scheduledDate !== null)
  .test('takenHasAdministeredAt', (log) => log.status !== 'taken' || log.administeredAt !== null);

export interface DoseLog extends InferType<typeof doseLogSchema>, ServerFields {
  recordedBy: string | null;
}

export type DoseIdentity = Pick<DoseLog, 'medicationId' | 'scheduledDate' | 'scheduledTime'>;

/** Identifies a scheduled dose. A dose and its logs have the same key. */
export function getDoseKey(dose: DoseIdentity): string {
  return [dose.medicationId, dose.scheduledDate, dose.scheduledTime].join('/');
}

/** Returns when the dose was given or, if it was skipped, recorded. */
export function getDoseLogInstant(doseLog: DoseLog): string {
  return doseLog.administeredAt ?? doseLog.recordedAt;
}

/** Returns the date that a log is listed under: its dose's or, when as needed, its own. */
export function getDoseLogDate(doseLog: DoseLog, timeZone: string): string {
  return doseLog.scheduledDate ?? getLocalDate(getDoseLogInstant(doseLog), timeZone);
}

/** With `meds: log`, a user corrects or undoes only their own logs. */
export function canChangeDoseLog(
  access: { rights: Rights; archived: boolean },
  userId: string,
  doseLog: Pick<DoseLog, 'recordedBy'>,
): boolean {
  return canAccess(access, 'meds', doseLog.recordedBy === userId ? 'log' : 'edit');
}

/** Returns a copy, oldest first, in the same order on every device. */
export function sortDoseLogs<Log extends DoseLog>(doseLogs: Log[]): Log[] {
  return [...doseLogs].sort(
    (first, second) =>
      Date.parse(getDoseLogInstant(first)) - Date.parse(getDoseLogInstant(second)) ||
      (first.id < second.id ? -1 : 1),
  );
}

export function listTakenLogs<Log extends DoseLog>(doseLogs: Log[]): Log[] {
  return doseLogs.filter((doseLog) => doseLog.status === 'taken' && !doseLog.deletedAt);
}

/** Lists one `taken` log for each time that a dose was given, oldest first. */
export function listAdministrations<Log extends DoseLog>(doseLogs: Log[]): Log[] {
  const takenLogs = sortDoseLogs(listTakenLogs(doseLogs));
  const remainingIds = new Set(takenLogs.map(({ id }) => id));
  // Removing one id at a time keeps one log of two that reference each other.
  for (const { id, sameDoseAsLogId } of takenLogs) {
    if (sameDoseAsLogId && remainingIds.has(sameDoseAsLogId)) remainingIds.delete(id);
  }
  return takenLogs.filter(({ id }) => remainingIds.has(id));
}

/** Lists the uses of as-needed medications, oldest first. */
export function listAsNeededLogs<Log extends DoseLog>(doseLogs: Log[]): Log[] {
  return listAdministrations(doseLogs.filter((doseLog) => !doseLog.scheduledDate));
}
