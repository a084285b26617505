import { filterByMedication } from './medication-records.ts';
import type { MedicationSchedule } from './medication-schedule.ts';

function compareSchedules(first: MedicationSchedule, second: MedicationSchedule): number {
  return (
    Date.parse(first.effectiveDate) - Date.parse(second.effectiveDate) ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Oldest first. Of two with one `effectiveDate`, keeps the greater `updatedAt`, then `id`. */
export function listEffectiveSchedules(
  schedules: MedicationSchedule[],
  medicationId: string,
): MedicationSchedule[] {
  return filterByMedication(schedules, medicationId)
    .sort(compareSchedules)
    .filter(
      ({ effectiveDate }, index, sorted) => effectiveDate !== sorted[index + 1]?.effectiveDate,
    );
}

/**
 * Returns the schedule in effect on `date`, or the first schedule before any takes effect.
 * Null if the medication has none, as between the pulls of the two collections.
 */
export function getCurrentSchedule(
  medication: { id: string },
  schedules: MedicationSchedule[],
  date: string,
): MedicationSchedule | null {
  const effectiveSchedules = listEffectiveSchedules(schedules, medication.id);
  return (
    effectiveSchedules.findLast(({ effectiveDate }) => effectiveDate <= date) ??
    effectiveSchedules[0] ??
    null
  );
}

/** Lists the changes entered ahead: the schedules that follow the current one. */
export function listPlannedSchedules(
  medication: { id: string },
  schedules: MedicationSchedule[],
  date: string,
): MedicationSchedule[] {
  return listEffectiveSchedules(schedules, medication.id)
    .slice(1)
    .filter(({ effectiveDate }) => effectiveDate > date);
}
