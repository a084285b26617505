import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findPatterns } from './find-patterns.ts';
import { buildBehaviourNote, buildMoodNote, buildSleepNote } from '../../test/build-dated-notes.ts';
import { groupNotesByDate } from '../../test/group-notes-by-date.ts';
import { getDayOfWeek, listDates } from '../time/dates.ts';

const range = { startDate: '2027-02-01', endDate: '2027-03-28' };
const dates = listDates(range);
const change = { date: '2027-03-01', description: 'Started Melatonin, 3 mg' };

const dayArbitrary = fc.record({
  sleepHours: fc.constantFrom(7, 7.5, 8, 8.5, 9, 9.5, 10),
  moodScore: fc.integer({ min: 1, max: 5 }),
  behaviours: fc.array(
    fc.record({
      time: fc.constantFrom('07:30', '10:30', '13:30', '16:30', '19:30'),
      antecedent: fc.constantFrom('Noise', 'Transition', 'Hunger', 'Demand', null),
    }),
    { maxLength: 2 },
  ),
});

/** Returns independent random values for each of `dates`. */
async function createRandomDays(seed) {
  const days = await fc.sample(dayArbitrary, { seed, numRuns: dates.length, unbiased: true });
  return days.map((day, index) => ({ ...day, date: dates[index] }));
}

const randomDays = await createRandomDays(1);

function buildNotes(days) {
  return days.flatMap(({ date, sleepHours, moodScore, behaviours }) => [
    buildSleepNote(date, sleepHours),
    buildMoodNote(date, moodScore),
    ...behaviours.map((behaviour) => buildBehaviourNote(date, behaviour)),
  ]);
}

function listPatterns(notes, overrides) {
  return findPatterns({
    noteDays: groupNotesByDate(notes),
    medicationChanges: [change],
    range,
    timeZone: 'America/Toronto',
    ...overrides,
  });
}

/** Lists the patterns of random days, each merged with the result of `getOverrides`. */
function listPatternsWith(getOverrides) {
  const days = randomDays.map((day, index) => ({ ...day, ...getOverrides(day, index) }));
  return listPatterns(buildNotes(days));
}

function listTitles(patterns) {
  return patterns.map((pattern) => pattern.title);
}

describe('finds a pattern that is added to random records', () => {
  test('lower mood after short nights', () => {
    const patterns = listPatternsWith(({ sleepHours, moodScore }) => ({
      moodScore: sleepHours < 8.5 ? Math.max(1, moodScore - 2) : moodScore,
    }));

    expect(listTitles(patterns)).toEqual(['Mood was lower after shorter nights']);
  });

  test('more behaviour notes after short nights', () => {
    const patterns = listPatternsWith(({ sleepHours, behaviours }) => ({
      behaviours: sleepHours < 8.5 ? [...behaviours, {}] : behaviours,
    }));

    expect(listTitles(patterns)).toContain('There were more behaviour notes after shorter nights');
  });

  test('longer nights after a medication change', () => {
    const patterns = listPatternsWith(({ date, sleepHours }) => ({
      sleepHours: date > change.date ? sleepHours + 2 : sleepHours,
    }));

    expect(listTitles(patterns)).toEqual(['Nights were longer in the two weeks after Mar 1, 2027']);
  });

  test('behaviour at one local time of day, across the start of daylight saving', () => {
    const patterns = listPatternsWith(({ behaviours }, index) => ({
      behaviours: behaviours.map((entry) => (index % 2 ? { ...entry, time: '15:10' } : entry)),
    }));

    expect(listTitles(patterns)).toEqual(['Behaviour notes were more common from 3 to 6 p.m.']);
  });

  test('behaviour on one weekday', () => {
    const patterns = listPatternsWith(({ date, behaviours }) => ({
      behaviours: getDayOfWeek(date) === 1 ? [{ time: '08:00' }, {}] : behaviours.slice(1),
    }));

    expect(listTitles(patterns)).toContain('Behaviour notes were more common on Mondays');
  });

  test('behaviour with one antecedent', () => {
    const patterns = listPatternsWith(({ behaviours }, index) => ({
      behaviours: behaviours.map((entry) =>
        index % 2 ? { ...entry, antecedent: 'Noise' } : entry,
      ),
    }));

    expect(listTitles(patterns)).toEqual(['“Noise” was a common trigger']);
  });
});

test('fewer than 5% of random records show any pattern', async () => {
  const records = await Promise.all(
    Array.from({ length: 400 }, (_, seed) => createRandomDays(seed)),
  );

  const recordsWithPatterns = records.filter((days) => listPatterns(buildNotes(days)).length > 0);

  expect(recordsWithPatterns.length / records.length).toBeLessThan(0.05);
}, 60_000);

describe('short and long nights', () => {
  function buildNights(shortNightCount) {
    return dates.slice(0, 20).flatMap((date, index) => {
      const isShort = index < shortNightCount;
      return [buildSleepNote(date, isShort ? 6 : 10), buildMoodNote(date, isShort ? 2 : 4)];
    });
  }

  test('4 days on one side show no pattern, however large the difference', () => {
    expect(listPatterns(buildNights(4))).toEqual([]);
  });

  test('the description gives both sample sizes', () => {
    const [pattern] = listPatterns(buildNights(5));

    expect(pattern.description).toBe(
      'A shorter night is under 9 hours. After longer nights, the average was 4 out of 5 over 15 days. After shorter nights, it was 2 out of 5 over 5 days.',
    );
  });

  test('the pattern selects the notes that it compared', () => {
    const notes = [...buildNights(5), buildMoodNote(dates[20], 3)];

    const [{ category, noteFilter, noteCount }] = listPatterns(notes);

    expect([category, noteFilter.values.toSorted(), noteCount]).toEqual([
      'mood',
      dates.slice(0, 20),
      20,
    ]);
  });
});

describe('a medication change', () => {
  const notes = dates.map((date) => buildSleepNote(date, date > change.date ? 10 : 8));

  test('on the first day of the range is compared with the 14 nights before it', () => {
    const [pattern] = listPatterns(notes, { range: { ...range, startDate: change.date } });

    expect(pattern.description).toBe(
      'That day: Started Melatonin, 3 mg. Before, the average was 8 hours over 14 nights. After, it was 10 hours over 14 nights.',
    );
  });

  test('before the range is not compared', () => {
    expect(listPatterns(notes, { range: { ...range, startDate: '2027-03-02' } })).toEqual([]);
  });

  test('near another change says so', () => {
    const otherChange = { date: '2027-02-20', description: 'Stopped Biphentin' };

    const [pattern] = listPatterns(notes, {
      medicationChanges: [otherChange, change],
      range: { ...range, startDate: change.date },
    });

    expect(pattern.description).toContain('Another medication change falls in these weeks.');
  });

  test('with a certain but tiny difference shows no pattern', () => {
    const nights = dates.map((date) => buildSleepNote(date, date > change.date ? 8.25 : 8));

    expect(listPatterns(nights)).toEqual([]);
  });
});

test('one day with many behaviour notes is not a pattern', () => {
  const notes = [
    ...dates.map((date) => buildMoodNote(date, 3)),
    ...Array.from({ length: 30 }, () => buildBehaviourNote('2027-02-08', { antecedent: 'Noise' })),
  ];

  expect(listPatterns(notes)).toEqual([]);
});

test('a family that writes notes only on weekends sees no weekday pattern', () => {
  const notes = dates
    .filter((date) => getDayOfWeek(date) > 5)
    .map((date) => buildBehaviourNote(date));

  expect(listPatterns(notes).map((pattern) => pattern.id)).not.toContain('weekday');
});
