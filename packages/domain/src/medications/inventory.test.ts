import { expect, test } from 'vitest';

import { getRemainingInventory, listLowInventories } from './inventory.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';

const medication = buildMedication({
  inventoryCount: 30,
  inventoryCountedAt: '2027-02-01T05:00:00Z',
});

/** Evaluated at 07:00 on Monday 1 February, before that day's dose. */
function listLow({ inventoryCount, schedule, ...overrides }) {
  const records = buildMedicationRecords({
    medications: [{ ...medication, inventoryCount }],
    schedules: [buildSchedule(medication, schedule)],
    ...overrides,
  });
  return listLowInventories(
    records,
    { timeZone: 'America/Toronto', archivedPeriods: [] },
    new Date('2027-02-01T07:00-05:00'),
  );
}

test.each([
  ['a 10 mg dose', {}, 29],
  ['a dose of 1.5 tablets', { unitsPerDose: 1.5 }, 28.5],
  ['an undone dose', { deletedAt: '2027-02-01T14:00:00Z' }, 30],
  ['a skipped dose', { status: 'skipped' }, 30],
  ['a dose given before the count', { scheduledDate: '2027-01-31' }, 30],
])('of 30 capsules, %s (%o) leaves %d', (_, overrides, expectedCount) => {
  expect(getRemainingInventory(medication, [buildDoseLog(medication, overrides)])).toBe(
    expectedCount,
  );
});

test.each([
  [5, 'mL', 25],
  [2, 'Tablets', 28],
])('without unitsPerDose, a dose of %d %s leaves %d of 30', (dose, unit, expectedCount) => {
  const doseLog = buildDoseLog(medication, { dose, unit });

  expect(getRemainingInventory(medication, [doseLog])).toBe(expectedCount);
});

test('fractions leave no floating-point residue', () => {
  expect(
    getRemainingInventory({ ...medication, inventoryCount: 0.3 }, [
      buildDoseLog(medication, { unitsPerDose: 0.1 }),
    ]),
  ).toBe(0.2);
});

test('an inventory that runs out in seven days is low', () => {
  expect(listLow({ inventoryCount: 7 })).toMatchObject([
    { remainingCount: 7, depletionDate: '2027-02-08' },
  ]);
});

test('an inventory that runs out in eight days is not low', () => {
  expect(listLow({ inventoryCount: 8 })).toEqual([]);
});

test('a school-day medication uses no inventory on the weekend', () => {
  expect(listLow({ inventoryCount: 6, schedule: { frequency: 'schoolDays' } })).toEqual([]);
});

test('a stopped medication is never low', () => {
  expect(listLow({ inventoryCount: 0, stops: [buildStop(medication)] })).toEqual([]);
});

test("an as-needed inventory below last week's use is low", () => {
  const doseLogs = [27, 28, 29].map((day) =>
    buildAsNeededLog(medication, `2027-01-${day}T01:00:00Z`),
  );

  expect(
    listLow({ inventoryCount: 2, schedule: { frequency: 'asNeeded' }, doseLogs }),
  ).toMatchObject([{ remainingCount: 2, depletionDate: null }]);
});
