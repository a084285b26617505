import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { applyEdit, applyEditToFollowingEvent, createSeries, listRepeatDates } from './series.ts';
import { buildEvent } from '../../test/build-event.ts';
import { ONTARIO_TIME_ZONE } from '../time/time-zones.ts';

function createWeeklySeries(overrides, endDate) {
  return createSeries(
    buildEvent(overrides),
    { intervalWeeks: 1, endDate },
    { timeZone: ONTARIO_TIME_ZONE, generateId: randomUUID },
  );
}

function buildEdit(before, changes) {
  return { before, after: { ...before, ...changes } };
}

describe('listRepeatDates', () => {
  test('a fortnightly repeat includes its end date', () => {
    const dates = listRepeatDates('2027-02-02', { intervalWeeks: 2, endDate: '2027-03-02' });

    expect(dates).toEqual(['2027-02-16', '2027-03-02']);
  });

  test('an end date before the first repeat gives no dates', () => {
    expect(listRepeatDates('2027-02-02', { intervalWeeks: 1, endDate: '2027-02-08' })).toEqual([]);
  });
});

describe('createSeries', () => {
  test.each([
    ['starts', '2027-03-09T21:00:00.000Z', '2027-03-16T20:00:00.000Z'],
    ['ends', '2027-11-02T20:00:00.000Z', '2027-11-09T21:00:00.000Z'],
  ])('keeps 16:00 local time when daylight saving %s', (_, startAt, expectedStartAt) => {
    const [, repeat] = createWeeklySeries({ startAt }, expectedStartAt.slice(0, 10));

    expect(repeat.startAt).toBe(expectedStartAt);
  });

  test('compares the end date with the local date of an evening event', () => {
    expect(createWeeklySeries({ startAt: '2027-02-03T01:00:00.000Z' }, '2027-02-09')).toHaveLength(
      2,
    );
  });

  test('a repeat that starts in the skipped hour does not end before it starts', () => {
    const times = { startAt: '2027-03-07T07:30:00.000Z', endAt: '2027-03-07T08:00:00.000Z' };

    const [, repeat] = createWeeklySeries(times, '2027-03-14');

    expect(repeat.endAt).toBe(repeat.startAt);
  });

  test('the events share a seriesId', () => {
    const [first, second] = createWeeklySeries({}, '2027-02-09');

    expect(first.seriesId).toEqual(expect.any(String));
    expect(second.seriesId).toBe(first.seriesId);
  });

  test('each event has its own id', () => {
    const [first, second] = createWeeklySeries({}, '2027-02-09');

    expect(second.id).not.toBe(first.id);
  });

  test('an event of a series extends that series', () => {
    const seriesId = randomUUID();

    expect(createWeeklySeries({ seriesId }, '2027-02-09')).toMatchObject([
      { seriesId },
      { seriesId },
    ]);
  });

  test('the repeats of a done task are not done', () => {
    const tasks = createWeeklySeries({ type: 'task', done: true }, '2027-02-09');

    expect(tasks).toMatchObject([{ done: true }, { done: false }]);
  });
});

describe('applyEdit', () => {
  test('keeps a concurrent change to a field that the edit left alone', () => {
    const event = buildEvent();

    const result = applyEdit({ ...event, notes: 'Bring forms' }, buildEdit(event, { title: 'OT' }));

    expect(result).toMatchObject({ title: 'OT', notes: 'Bring forms' });
  });

  test('a done task that becomes an appointment is no longer done', () => {
    const task = buildEvent({ type: 'task', done: true });

    expect(applyEdit(task, buildEdit(task, { type: 'appointment' })).done).toBe(false);
  });
});

describe('applyEditToFollowingEvent', () => {
  const first = buildEvent({ startAt: '2027-03-09T21:00:00.000Z', notes: 'Bring snack' });
  const following = buildEvent({ startAt: '2027-03-16T20:00:00.000Z', notes: 'Bring snack' });
  const applyChanges = (event, changes) =>
    applyEditToFollowingEvent(event, buildEdit(first, changes), ONTARIO_TIME_ZONE);

  test('moves to the new weekday and local time across daylight saving', () => {
    const changes = { startAt: '2027-03-11T14:00:00.000Z', endAt: '2027-03-11T15:00:00.000Z' };

    expect(applyChanges(following, changes)).toMatchObject({
      startAt: '2027-03-18T13:00:00.000Z',
      endAt: '2027-03-18T14:00:00.000Z',
    });
  });

  test('a new title does not move an event that was rescheduled alone', () => {
    const startAt = '2027-03-17T13:00:00.000Z';

    expect(applyChanges({ ...following, startAt }, { title: 'OT' })).toMatchObject({
      title: 'OT',
      startAt,
    });
  });

  test('replaces the notes that the series shares', () => {
    expect(applyChanges(following, { notes: 'Bring water' }).notes).toBe('Bring water');
  });

  test('keeps notes that were written for the following event alone', () => {
    const event = { ...following, notes: 'Progress report is due' };

    expect(applyChanges(event, { notes: 'Bring water' }).notes).toBe('Progress report is due');
  });
});
