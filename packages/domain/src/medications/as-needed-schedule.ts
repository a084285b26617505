import { getCurrentSchedule } from './effective-schedules.ts';
import type { MedicationRecords } from './medication-records.ts';
import type { MedicationSchedule } from './medication-schedule.ts';
import { getMedicationStatus } from './medication-status.ts';
import type { Medication } from './medication.ts';

/** Returns null unless the medication is active, and given as needed, on `date`. */
export function findAsNeededSchedule(
  medication: Medication,
  { schedules, stops }: MedicationRecords,
  date: string,
): MedicationSchedule | null {
  const schedule = getCurrentSchedule(medication, schedules, date);
  const isActive = getMedicationStatus(medication, stops, date) === 'active';
  return isActive && schedule?.frequency === 'asNeeded' ? schedule : null;
}
