import { expect, test } from 'vitest';

import { getEventDateRange, groupEventsByDate, listMonthWeeks } from './event-dates.ts';
import { ONTARIO_TIME_ZONE } from '../time/time-zones.ts';

test("an event at 21:30 is on the child's date, not the UTC date", () => {
  const range = getEventDateRange(
    { startAt: '2027-02-02T02:30:00Z', endAt: null },
    ONTARIO_TIME_ZONE,
  );

  expect(range).toEqual({ startDate: '2027-02-01', endDate: '2027-02-01' });
});

test('an event that ends at midnight does not occupy the next date', () => {
  const event = { startAt: '2027-02-02T02:30:00Z', endAt: '2027-02-02T05:00:00Z' };

  expect(getEventDateRange(event, ONTARIO_TIME_ZONE).endDate).toBe('2027-02-01');
});

test('an overnight event is listed on both of its dates', () => {
  const event = { startAt: '2027-02-02T01:00:00Z', endAt: '2027-02-02T12:00:00Z' };
  const range = { startDate: '2027-02-01', endDate: '2027-02-03' };

  expect(Object.fromEntries(groupEventsByDate([event], range, ONTARIO_TIME_ZONE))).toEqual({
    '2027-02-01': [event],
    '2027-02-02': [event],
    '2027-02-03': [],
  });
});

test('weeks start on Sunday, with null for the days of other months', () => {
  const weeks = listMonthWeeks('2027-01-15');

  expect(weeks.at(0)).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test('a February that starts on Sunday has four weeks', () => {
  expect(listMonthWeeks('2026-02-01')).toHaveLength(4);
});
