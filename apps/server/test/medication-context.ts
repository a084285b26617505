import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';

import { createTestContext } from './test-context.ts';

/** Starts a server, on 10 February 2027, whose child takes 10 mg daily at 08:00. */
export async function createMedicationContext() {
  const context = await createTestContext({ now: '2027-02-10T17:00:00Z' });
  const { owner, child } = context;
  const medication = buildMedication();
  const schedule = buildSchedule(medication);
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [schedule]);

  /** Returns the record's `errorCode` if it is rejected, and otherwise its status. */
  async function pushRecord(user, collectionName, record) {
    const { body } = await user.pushRecords(collectionName, child.id, [record]);
    return body.results[0].errorCode ?? body.results[0].status;
  }

  return { ...context, medication, schedule, pushRecord };
}
