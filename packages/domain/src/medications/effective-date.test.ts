import { expect, test } from 'vitest';

import { getEarliestEffectiveDate } from './effective-date.ts';

const change = {
  entryDate: '2027-02-02',
  times: ['08:00'],
  previousTimes: ['08:00'],
  doseLogs: [{ scheduledDate: '2027-02-01', scheduledTime: '08:00' }],
};

test('a medication without logs can be changed from any date', () => {
  expect(getEarliestEffectiveDate({ ...change, times: ['09:00'], doseLogs: [] })).toBeNull();
});

test('with a log, a change of amount starts on the entry date at the earliest', () => {
  expect(getEarliestEffectiveDate(change)).toBe('2027-02-02');
});

test('with a log, a change of times starts the next day at the earliest', () => {
  expect(getEarliestEffectiveDate({ ...change, times: ['09:00'] })).toBe('2027-02-03');
});

test("without previousTimes, the entry date's log reveals a change of times", () => {
  expect(
    getEarliestEffectiveDate({
      entryDate: '2027-02-01',
      times: ['09:00'],
      doseLogs: change.doseLogs,
    }),
  ).toBe('2027-02-02');
});
