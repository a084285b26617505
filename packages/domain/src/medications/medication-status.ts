import { filterByMedication } from './medication-records.ts';
import type { MedicationStop } from './medication-stop.ts';
import type { Medication } from './medication.ts';
import { addDays, isDateInRange } from '../time/dates.ts';

/** An `upcoming` medication starts or restarts on a later date. */
export type MedicationStatus = 'active' | 'upcoming' | 'stopped';

/** Returns the first date from `date` on that the medication is active, or null if there is none. */
export function getNextActiveDate(
  medication: Medication,
  stops: MedicationStop[],
  date: string,
): string | null {
  if (date < medication.startDate)
    return getNextActiveDate(medication, stops, medication.startDate);
  if (medication.deletedAt || !isDateInRange(date, medication)) return null;

  const stop = filterByMedication(stops, medication.id).find((period) =>
    isDateInRange(date, period),
  );
  if (!stop) return date;
  return stop.endDate ? getNextActiveDate(medication, stops, addDays(stop.endDate, 1)) : null;
}

export function getMedicationStatus(
  medication: Medication,
  stops: MedicationStop[],
  date: string,
): MedicationStatus {
  const nextActiveDate = getNextActiveDate(medication, stops, date);
  if (nextActiveDate === null) return 'stopped';
  return nextActiveDate === date ? 'active' : 'upcoming';
}
