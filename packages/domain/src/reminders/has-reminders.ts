import { filterByMedication, type MedicationRecords } from '../medications/medication-records.ts';
import { getMedicationStatus } from '../medications/medication-status.ts';

/** Whether a medication with reminders on, and with scheduled times, is active or upcoming. */
export function hasReminders(
  { medications, schedules, stops }: MedicationRecords,
  today: string,
): boolean {
  return medications.some(
    (medication) =>
      medication.reminders &&
      getMedicationStatus(medication, stops, today) !== 'stopped' &&
      filterByMedication(schedules, medication.id).some(
        ({ frequency }) => frequency !== 'asNeeded',
      ),
  );
}
