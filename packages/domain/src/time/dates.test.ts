import { expect, test } from 'vitest';

import { getMonthRange, getTrailingRange, isDateInRange, listDates } from './dates.ts';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test.each([
  ['2028-02-28', '2028-03-01', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['2026-12-31', '2027-01-01', ['2026-12-31', '2027-01-01']],
  ['2027-01-02', '2027-01-01', []],
])('listDates from %s to %s', (startDate, endDate, expectedDates) => {
  expect(listDates({ startDate, endDate })).toEqual(expectedDates);
});

test('a trailing range counts its endDate', () => {
  expect(getTrailingRange('2027-03-02', 7).startDate).toBe('2027-02-24');
});

test('a range without endDate includes every later date', () => {
  expect(isDateInRange('2199-01-01', { startDate: '2027-02-01', endDate: null })).toBe(true);
});
