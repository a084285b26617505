import { expect, test } from 'vitest';

import { listPublicHolidays } from './public-holidays.ts';

test('lists the nine holidays of 2027', () => {
  const holidays = listPublicHolidays({ startDate: '2027-01-01', endDate: '2027-12-31' });

  expect(holidays.map(({ date }) => date.slice(5)).join(' ')).toBe(
    '01-01 02-15 03-26 05-24 07-01 09-06 10-11 12-25 12-26',
  );
});

test.each(['2024-03-29', '2025-04-18', '2026-04-03', '2028-04-14', '2038-04-23', '2049-04-16'])(
  '%s is Good Friday',
  (date) => {
    expect(listPublicHolidays({ startDate: date, endDate: date })).toEqual([
      { name: 'Good Friday', date },
    ]);
  },
);

test('Victoria Day precedes 25 May even when that is a Monday', () => {
  expect(listPublicHolidays({ startDate: '2026-05-01', endDate: '2026-05-31' })).toEqual([
    { name: 'Victoria Day', date: '2026-05-18' },
  ]);
});
