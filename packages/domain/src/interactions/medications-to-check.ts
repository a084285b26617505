import { getMedicationStatus } from '../medications/medication-status.ts';
import type { MedicationStop } from '../medications/medication-stop.ts';
import type { Medication } from '../medications/medication.ts';

/** Includes a medication that starts or restarts later: its flags matter before the first dose. */
export function listMedicationsToCheck(
  { medications, stops }: { medications: Medication[]; stops: MedicationStop[] },
  today: string,
): Medication[] {
  return medications.filter(
    (medication) => getMedicationStatus(medication, stops, today) !== 'stopped',
  );
}
