import { describe, expect, test } from 'vitest';

import { getNoteInsights } from './note-insights.ts';
import { getMonthlyStatistics } from './note-statistics.ts';
import { buildBehaviourNote, buildMoodNote, buildSleepNote } from '../../test/build-dated-notes.ts';
import { buildNote } from '../../test/build-note.ts';
import { groupNotesByDate } from '../../test/group-notes-by-date.ts';

const threeDays = { startDate: '2027-02-01', endDate: '2027-02-03' };
const february = { startDate: '2027-02-01', endDate: '2027-02-28' };

function getInsights(notes, range) {
  return getNoteInsights(groupNotesByDate(notes), range);
}

function listChartValues(chart) {
  return chart.points.map((point) => point.values[0] ?? null);
}

describe('sleep', () => {
  const notes = [
    buildSleepNote('2027-02-01', 8),
    buildSleepNote('2027-02-01', 8),
    buildSleepNote('2027-02-02', null),
    buildSleepNote('2027-02-03', 10),
  ];

  test('a night that both parents log counts once in the mean', () => {
    const { statistics } = getInsights(notes, threeDays);

    expect(statistics).toMatchObject({ meanSleepHours: 9, nightCount: 2 });
  });

  test('a night with text only is a gap in the chart', () => {
    expect(listChartValues(getInsights(notes, threeDays).sleepChart)).toEqual([8, null, 10]);
  });

  test("a night is its date's longest entry", () => {
    const entries = [buildSleepNote('2027-02-01', 9), buildSleepNote('2027-02-01', 3)];

    expect(getInsights(entries, threeDays).statistics.meanSleepHours).toBe(9);
  });

  test('naps are counted apart', () => {
    const nap = buildSleepNote('2027-02-02', 2, { isNap: true });

    const { statistics } = getInsights([...notes, nap], threeDays);

    expect(statistics).toMatchObject({ meanSleepHours: 9, nightCount: 2, napCount: 1 });
  });

  test('a night of 0 hours is a value, not a gap', () => {
    const { sleepChart } = getInsights([buildSleepNote('2027-02-01', 0)], threeDays);

    expect(listChartValues(sleepChart)).toEqual([0, null, null]);
  });
});

describe('mood', () => {
  test('each day has equal weight in the mean', () => {
    const notes = [1, 1, 1].map((score) => buildMoodNote('2027-02-01', score));

    const { statistics } = getInsights([...notes, buildMoodNote('2027-02-02', 5)], threeDays);

    expect(statistics).toMatchObject({ meanMoodScore: 3, moodDayCount: 2 });
  });

  test('a note at 21:30 on 1 February is charted on that date', () => {
    const note = buildNote({ category: 'mood', moodScore: 4, occurredAt: '2027-02-02T02:30:00Z' });

    const { moodChart } = getInsights([note], threeDays);

    expect(moodChart.points[0].description).toBe('Feb 1, 2027: 4 out of 5');
  });
});

describe('behaviour', () => {
  test('antecedents that differ in case or outer white space count together', () => {
    const notes = ['Hunger', 'Noise', ' noise ', ' ', null].map((antecedent) =>
      buildBehaviourNote('2027-02-01', { antecedent }),
    );

    expect(getInsights(notes, threeDays).behaviour.antecedentCounts).toEqual([
      { antecedent: 'Noise', count: 2 },
      { antecedent: 'Hunger', count: 1 },
    ]);
  });

  test('the mean duration ignores notes without one', () => {
    const notes = [10, 20, null].map((durationMinutes) =>
      buildBehaviourNote('2027-02-01', { durationMinutes }),
    );

    const { behaviour } = getInsights(notes, threeDays);

    expect(behaviour).toMatchObject({ noteCount: 3, timedNoteCount: 2, meanDurationMinutes: 15 });
  });
});

describe('range', () => {
  test('includes 23:59 on its last date, and not 00:00 on the next', () => {
    const notes = [
      buildNote({ occurredAt: '2027-03-01T04:59:00Z', category: 'food' }),
      buildNote({ occurredAt: '2027-03-01T05:00:00Z', category: 'moment' }),
    ];

    const { statistics } = getInsights(notes, february);

    expect(statistics.categoryCounts).toMatchObject({ food: 1, moment: 0 });
  });

  test.each([
    [4, false],
    [5, true],
  ])('with %i notes, hasEnoughNotes is %s', (noteCount, expected) => {
    const notes = Array.from({ length: noteCount }, () => buildMoodNote('2027-02-01', 3));

    expect(getInsights(notes, february).hasEnoughNotes).toBe(expected);
  });

  test('3 months have weekly points, the first of them cut to the range', () => {
    const notes = [buildSleepNote('2027-02-03', 8), buildSleepNote('2027-02-07', 9)];

    const { sleepChart } = getInsights(notes, {
      startDate: '2027-02-03',
      endDate: '2027-05-02',
    });

    expect(sleepChart.points.slice(0, 2).map((point) => point.description)).toEqual([
      'Feb 3 to Feb 7, 2027: 8.5 hours, average of 2 nights',
      'Feb 8 to Feb 14, 2027: no data',
    ]);
  });

  test('a year has monthly points from edge to edge', () => {
    const { sleepChart } = getInsights([], { startDate: '2026-03-15', endDate: '2027-03-14' });

    expect(sleepChart.points).toHaveLength(13);
    expect(sleepChart.points[0]).toMatchObject({ position: 0, axisLabel: 'Mar 2026' });
    expect(sleepChart.points[12]).toMatchObject({ position: 1, axisLabel: 'Mar 2027' });
  });
});

test('getMonthlyStatistics lists the months with notes, oldest first', () => {
  const notes = [buildSleepNote('2027-03-01', 7), buildSleepNote('2027-01-31', 9)];

  expect(getMonthlyStatistics(groupNotesByDate(notes))).toMatchObject([
    { month: '2027-01', meanSleepHours: 9 },
    { month: '2027-03', meanSleepHours: 7 },
  ]);
});
