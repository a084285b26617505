import { assert, array, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';

import { findDateRanges } from './find-date-ranges.ts';

/** A Friday. */
const TODAY = '2027-01-08';

test.each([
  ['how was last March?', '2026-03-01', '2026-03-31'],
  ['how was last May?', '2026-05-01', '2026-05-31'],
  ['sleep in February 2024', '2024-02-01', '2024-02-29'],
  ['what happened on March 3?', '2026-03-03', '2026-03-03'],
  ['from March to May', '2026-03-01', '2026-05-31'],
  ['since October', '2026-10-01', TODAY],
  ['how was 2024?', '2024-01-01', '2024-12-31'],
  ['last year', '2026-01-01', '2026-12-31'],
  ['last month', '2026-12-01', '2026-12-31'],
  ['this month', '2027-01-01', TODAY],
  ['this week', '2027-01-03', TODAY],
  ['the past 3 weeks', '2026-12-18', TODAY],
  ['the last 2 months', '2026-11-08', TODAY],
  ['3 weeks ago', '2026-12-14', '2026-12-22'],
  ['yesterday', '2027-01-07', '2027-01-07'],
  ['on Saturday', '2027-01-02', '2027-01-02'],
  ['last summer', '2026-06-01', '2026-08-31'],
  ['this winter', '2026-12-01', TODAY],
  ['last winter', '2025-12-01', '2026-02-28'],
  ['the fall of 2023', '2023-09-01', '2023-11-30'],
])('"%s" is %s to %s', (text, startDate, endDate) => {
  expect(findDateRanges(text, TODAY)).toEqual([{ startDate, endDate }]);
});

test('in March, "last March" is the year before', () => {
  expect(findDateRanges('last March', '2027-03-15')).toEqual([
    { startDate: '2026-03-01', endDate: '2026-03-31' },
  ]);
});

test('finds both sides of a comparison', () => {
  expect(findDateRanges('was June better than September?', TODAY)).toHaveLength(2);
});

test.each([
  'up at 3am',
  'she sat in the sun',
  'she may be sad',
  'calm in the evening',
  'next week',
])('"%s" names no past date', (text) => {
  expect(findDateRanges(text, TODAY)).toEqual([]);
});

test('any mix of date words gives valid past ranges', () => {
  const word = constantFrom(
    ...'last past next since to in ago years months weeks days February May Monday weekend winter 0 29 31 2024 2099 9999 99999999999 -'.split(
      ' ',
    ),
  );

  assert(
    property(array(word, { maxLength: 6 }), (words) => {
      for (const { startDate, endDate } of findDateRanges(words.join(' '), TODAY)) {
        expect(new Date(startDate).toISOString()).toContain(startDate);
        expect(startDate <= endDate && endDate <= TODAY).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
