import { buildAsNeededLog, buildDoseLog } from '@care/domain/test/build-medication';
import { expect, test } from 'vitest';

import { loadMedicationRecords } from './queries.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';

const DELETED_AT = '2027-02-10T13:15:00.000Z';
const FEBRUARY_1 = { startDate: '2027-02-01', endDate: '2027-02-01' };

test('a log of a medication that was deleted meanwhile is stored, and loads with it', async () => {
  const { owner, child, medication, database } = await createMedicationContext();
  await owner.seedRecords('medications', child.id, [
    { ...medication, updatedAt: DELETED_AT, deletedAt: DELETED_AT },
  ]);
  const doseLog = buildDoseLog(medication);

  await owner.seedRecords('doseLogs', child.id, [doseLog]);

  expect(await loadMedicationRecords(database, child, FEBRUARY_1)).toMatchObject({
    medications: [{ id: medication.id }],
    doseLogs: [doseLog],
  });
});

test("as-needed logs load by their date in the child's time zone", async () => {
  const { owner, child, medication, database } = await createMedicationContext();
  const doseLogs = [
    '2027-02-01T04:59:00.000Z',
    '2027-02-02T04:59:00.000Z',
    '2027-02-02T05:00:00.000Z',
  ].map((instant) => buildAsNeededLog(medication, instant));
  await owner.seedRecords('doseLogs', child.id, doseLogs);

  const records = await loadMedicationRecords(database, child, FEBRUARY_1);

  expect(records.doseLogs).toMatchObject([doseLogs[1]]);
});
