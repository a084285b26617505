import { buildEvent } from '@care/domain/test/build-event';
import { buildMeasurement } from '@care/domain/test/build-measurement';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildSchoolBreak,
  buildStop,
} from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

const TEXT = ' "Ça va" \\u0000 \n {😊} ';
const INSTANT = '2199-12-31T23:59:59.999Z';
const medication = buildMedication();

test.each(
  Object.entries({
    medications: buildMedication({
      name: TEXT,
      inventoryCount: 1 / 3,
      inventoryCountedAt: INSTANT,
    }),
    medicationSchedules: buildSchedule(medication, {
      dose: Number.MIN_VALUE,
      doseOverrides: [{ time: '08:00', dose: 1e-7 }],
      daysOfWeek: [7, 1],
      minimumIntervalMinutes: 360,
      maximumDosesPer24Hours: 2,
    }),
    medicationStops: buildStop(medication, { endDate: '2199-12-31', restartedAt: INSTANT }),
    schoolBreaks: buildSchoolBreak('1900-01-01', '2199-12-31'),
    doseLogs: buildDoseLog(medication, { comment: 'null', sameDoseAsLogId: medication.id }),
    events: buildEvent({ endAt: INSTANT, location: '', done: true }),
    measurements: buildMeasurement({ value: 0.1 + 0.2 }),
    notes: buildNote({ occurredAt: '1900-01-05T15:00:00.120Z', tags: [TEXT], isNap: false }),
  }),
)('stores each field of %s unchanged', async (collectionName, record) => {
  const { seedRecords, pullRecords } = await createTestContext();
  await seedRecords('medications', [medication]);

  await seedRecords(collectionName, [record]);

  expect((await pullRecords(collectionName)).at(-1)).toMatchObject(record);
});
