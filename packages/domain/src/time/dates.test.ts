import { expect, test } from 'vitest';

import { getMonthRange, getTrailingRange, isDateInRange } from './dates.ts';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('a trailing range counts its endDate', () => {
  expect(getTrailingRange('2027-03-02', 7).startDate).toBe('2027-02-24');
});

test('a range without endDate includes every later date', () => {
  expect(isDateInRange('2199-01-01', { startDate: '2027-02-01', endDate: null })).toBe(true);
});
