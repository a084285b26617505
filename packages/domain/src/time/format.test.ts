import { expect, test } from 'vitest';

import { formatAge, formatInstant, formatRelativeDate, formatTime } from './format.ts';

test.each([
  ['00:20', '12:20 a.m.'],
  ['07:55', '7:55 a.m.'],
  ['12:00', '12:00 p.m.'],
  ['19:05', '7:05 p.m.'],
])('formats the time %s as "%s"', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test.each([
  ['2027-02-02', 'Yesterday'],
  ['2027-02-04', 'Tomorrow'],
  ['2027-02-01', 'Mon, Feb 1'],
  ['2026-12-25', 'Dec 25, 2026'],
])('on 3 February 2027, formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-02-03')).toBe(expected);
});

test('formats an instant in the given time zone', () => {
  const now = new Date('2027-02-02T03:00:00Z');

  expect(formatInstant('2027-02-02T02:30:00Z', 'America/Toronto', now)).toBe('Today, 9:30 p.m.');
});

test('formats an age below two years in months', () => {
  expect(formatAge('2025-08-01', '2027-02-01')).toBe('18 months old');
});
