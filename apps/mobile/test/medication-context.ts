import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';

import { createTestContext } from './test-context.ts';
import { createDevice } from './test-device.ts';

/**
 * Returns the owner's device, for a child who takes Biphentin, by default 10 mg daily at 08:00.
 * `buildLogs` receives the medication and returns logs that the owner recorded.
 */
export async function createMedicationContext({
  now,
  medication: overrides,
  schedule,
  buildLogs = () => [],
}) {
  const context = await createTestContext({ now });
  const { server, owner, child } = context;
  const medication = buildMedication(overrides);
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [buildSchedule(medication, schedule)]);
  await owner.seedRecords('doseLogs', child.id, buildLogs(medication));

  return { ...context, medication, device: await createDevice(server, owner) };
}
