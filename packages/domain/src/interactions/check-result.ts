import type { InteractionCheckResponse } from './endpoints.ts';
import type { CheckedMedication, InteractionCheck } from './interaction-check.ts';
import { sortBySeverity, type Interaction, type InteractionFlag } from './interaction-flag.ts';

type NamedMedication = Pick<CheckedMedication, 'id' | 'name'>;

/** A device's records of one child. `check` and `flags` can be older than `medications`. */
export interface InteractionRecords {
  /** The result of `listMedicationsToCheck`. */
  medications: NamedMedication[];
  check: InteractionCheck | null;
  flags: InteractionFlag[];
}

export interface NamedInteraction extends Interaction {
  otherName: string;
}

/** What is known about one name, checked against the child's other medications. */
export interface CheckResult {
  name: string;
  /** While `pending`, `interactions` holds only the earlier flags that still apply. */
  status: 'checked' | 'unrecognized' | 'pending';
  /** Most severe first. */
  interactions: NamedInteraction[];
  otherUnrecognizedNames: string[];
}

function findCheckedMedication(
  check: InteractionCheck | null,
  { id, name }: NamedMedication,
): CheckedMedication | undefined {
  return check?.checkedMedications.find((checked) => checked.id === id && checked.name === name);
}

/** Whether the check covers every medication under its current name, and all its flags are here. */
export function isCheckCurrent({ medications, check, flags }: InteractionRecords): boolean {
  const flagIds = new Set(flags.map(({ id }) => id));
  return (
    medications.every((medication) => findCheckedMedication(check, medication)) &&
    (check?.flagIds ?? []).every((flagId) => flagIds.has(flagId))
  );
}

/** Returns null for a medication that is not checked because it has stopped or ended. */
export function getMedicationCheckResult(
  records: InteractionRecords,
  medicationId: string,
): CheckResult | null {
  const { medications, check, flags } = records;
  const medication = medications.find(({ id }) => id === medicationId);
  if (!medication) return null;

  const { name } = medication;
  const checkedMedication = findCheckedMedication(check, medication);
  if (!checkedMedication) {
    return { name, status: 'pending', interactions: [], otherUnrecognizedNames: [] };
  }

  const otherMedications = medications
    .filter(({ id }) => id !== medicationId)
    .flatMap((other) => findCheckedMedication(check, other) ?? []);
  const interactions = flags.flatMap(({ severity, summary, ...flag }) => {
    const flaggedIds = [flag.medicationId, flag.otherMedicationId];
    const other = otherMedications.find(({ id }) => flaggedIds.includes(id));
    return other && flaggedIds.includes(medicationId)
      ? { severity, summary, otherName: other.name }
      : [];
  });
  const checkedStatus = checkedMedication.isRecognized ? 'checked' : 'unrecognized';

  return {
    name,
    status: isCheckCurrent(records) ? checkedStatus : 'pending',
    interactions: sortBySeverity(interactions),
    otherUnrecognizedNames: otherMedications
      .filter((other) => !other.isRecognized)
      .map((other) => other.name),
  };
}

/** Extracts the result for `name`, the first name of the request that `response` answers. */
export function getNameCheckResult(
  { pairs, unrecognizedNames }: InteractionCheckResponse,
  name: string,
): CheckResult {
  return {
    name,
    status: unrecognizedNames.includes(name) ? 'unrecognized' : 'checked',
    interactions: pairs
      .filter(({ a }) => a === name)
      .map(({ b, severity, summary }) => ({ severity, summary, otherName: b })),
    otherUnrecognizedNames: unrecognizedNames.filter((otherName) => otherName !== name),
  };
}
