import type { InferType } from 'yup';

import { medicationScheduleFields } from './medication-schedule.ts';
import { recordSchema, type ServerFields } from '../sync/record.ts';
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

export const doseLogSchema = recordSchema.shape(doseLogFields);

export interface DoseLog extends InferType<typeof doseLogSchema>, ServerFields {
  recordedBy: string | null;
}

/** Identifies a scheduled dose. A dose and its logs have the same key. */
export function getDoseKey(
  dose: Pick<DoseLog, 'medicationId' | 'scheduledDate' | 'scheduledTime'>,
): string {
  return [dose.medicationId, dose.scheduledDate, dose.scheduledTime].join('/');
}

/** Returns when the dose was given or, if it was skipped, recorded. */
export function getDoseLogInstant(doseLog: DoseLog): string {
  return doseLog.administeredAt ?? doseLog.recordedAt;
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
