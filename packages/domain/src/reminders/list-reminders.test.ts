import { expect, test } from 'vitest';

import { listReminders } from './list-reminders.ts';
import { isReminderId } from './reminder.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';
import { HOUR_MS } from '../time/durations.ts';

const child = {
  id: '7d0f3c9e-5b1a-4c55-9a47-2f6e8d1b0a33',
  timeZone: 'America/Toronto',
  archived: false,
};

/** Lists one medication's reminders in the 12 hours from `now`. */
function listMedicationReminders(now, scheduleOverrides, medicationOverrides) {
  const medication = buildMedication(medicationOverrides);
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication, scheduleOverrides)],
  });
  return listReminders(records, { child, now: new Date(now), lookaheadMs: 12 * HOUR_MS });
}

test('a dose has a reminder, and a follow-up that lasts until the dose is missed', () => {
  expect(listMedicationReminders('2027-02-01T12:00Z')).toMatchObject([
    {
      kind: 'initial',
      remindAt: new Date('2027-02-01T13:00Z'),
      expiresAt: new Date('2027-02-01T13:30Z'),
    },
    {
      kind: 'followUp',
      remindAt: new Date('2027-02-01T13:30Z'),
      expiresAt: new Date('2027-02-01T17:00Z'),
    },
  ]);
});

test("a reminder's id is valid, and fits the 64 bytes of apns-collapse-id", () => {
  const [, followUpReminder] = listMedicationReminders('2027-02-01T12:00Z');

  expect(isReminderId(followUpReminder.id)).toBe(true);
  expect(followUpReminder.id.length).toBeLessThanOrEqual(64);
});

test("after midnight, yesterday's 23:45 dose keeps its follow-up", () => {
  expect(listMedicationReminders('2027-02-02T05:20Z', { times: ['23:45'] })).toMatchObject([
    { kind: 'followUp', scheduledDate: '2027-02-01' },
  ]);
});

test('02:30 and 03:30 share one reminder when daylight saving starts', () => {
  const reminders = listMedicationReminders('2027-03-14T05:00Z', { times: ['02:30', '03:30'] });

  expect(reminders).toMatchObject([
    { remindAt: new Date('2027-03-14T07:30Z'), doses: { length: 2 } },
    { kind: 'followUp' },
  ]);
});

test('01:30 has one reminder when daylight saving ends', () => {
  expect(listMedicationReminders('2027-11-07T04:00Z', { times: ['01:30'] })).toMatchObject([
    { remindAt: new Date('2027-11-07T05:30Z') },
    { kind: 'followUp' },
  ]);
});

test('a medication with reminders off has none', () => {
  expect(listMedicationReminders('2027-02-01T12:00Z', {}, { reminders: false })).toEqual([]);
});

test('an as-needed medication has none', () => {
  expect(listMedicationReminders('2027-02-01T12:00Z', { frequency: 'asNeeded' })).toEqual([]);
});

test('a dose before the medication was entered has none', () => {
  const createdAt = '2027-02-01T13:10:00.000Z';

  expect(listMedicationReminders(createdAt, {}, { createdAt })).toEqual([]);
});
