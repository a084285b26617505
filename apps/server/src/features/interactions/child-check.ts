import { listMedicationsToCheck } from '@care/domain/interactions/medications-to-check';
import type { Medication } from '@care/domain/medications/medication';
import { getLocalDate } from '@care/domain/time/time-zones';

import type { CheckerResult, InteractionChecker } from './interaction-checker.ts';
import { replaceFlags, storeCheck, type CheckScope } from './queries.ts';
import { runInteractionCheck } from './run-check.ts';
import { lockCollection } from '../../sync/versions.ts';
import { loadMedicationRecords } from '../medications/queries.ts';

interface ChildCheck extends CheckerResult<Medication> {
  medications: Medication[];
  /** Whether devices have new rows to pull. */
  hasChanges: boolean;
}

/** Checks the child's current and upcoming medications, and stores nothing. */
export async function checkChild(
  checker: InteractionChecker,
  { transaction, childId, timeZone, now }: CheckScope,
): Promise<ChildCheck> {
  const records = await loadMedicationRecords(transaction, { id: childId, timeZone });
  // A total order makes the same medications give the same flags.
  const medications = listMedicationsToCheck(records, getLocalDate(now, timeZone)).sort(
    (first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
  );
  return { ...runInteractionCheck(checker, medications), medications, hasChanges: false };
}

/** Checks the child's medications, and replaces the stored flags. Requires meds:edit. */
export async function refreshChildCheck(
  checker: InteractionChecker,
  scope: CheckScope,
): Promise<ChildCheck> {
  // Locking before reading keeps a slow check from overwriting a newer one.
  await lockCollection(scope.transaction, {
    childId: scope.childId,
    collectionName: 'interactionChecks',
  });
  const check = await checkChild(checker, scope);

  const flagIds = await replaceFlags(
    scope,
    check.pairs.map(({ a, b, ...interaction }) => ({
      ...interaction,
      medicationId: a.id,
      otherMedicationId: b.id,
    })),
  );
  const checkedMedications = check.medications.map((medication) => ({
    id: medication.id,
    name: medication.name,
    isRecognized: !check.unrecognizedMedications.includes(medication),
  }));
  return { ...check, hasChanges: await storeCheck(scope, { checkedMedications, flagIds }) };
}
