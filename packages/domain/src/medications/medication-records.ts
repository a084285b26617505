import type { DoseLog } from './dose-log.ts';
import type { MedicationSchedule } from './medication-schedule.ts';
import type { MedicationStop } from './medication-stop.ts';
import type { Medication } from './medication.ts';
import type { SchoolBreak } from './school-break.ts';

/** One child's records in the `meds` area. `doseLogs` may cover only a range of dates. */
export interface MedicationRecords<Log extends DoseLog = DoseLog> {
  medications: Medication[];
  schedules: MedicationSchedule[];
  stops: MedicationStop[];
  schoolBreaks: SchoolBreak[];
  doseLogs: Log[];
}

/** Returns the records of `medicationId` that are not deleted. */
export function filterByMedication<Item extends { medicationId: string; deletedAt: string | null }>(
  records: Item[],
  medicationId: string,
): Item[] {
  return records.filter((record) => record.medicationId === medicationId && !record.deletedAt);
}

/** Narrows `medications` and `doseLogs` to those of `medicationId`. */
export function selectMedication<Log extends DoseLog>(
  records: MedicationRecords<Log>,
  medicationId: string,
): MedicationRecords<Log> {
  return {
    ...records,
    medications: records.medications.filter(({ id }) => id === medicationId),
    doseLogs: filterByMedication(records.doseLogs, medicationId),
  };
}
