import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { buildEvent } from '@care/domain/test/build-event';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { listDates } from '@care/domain/time/dates';
import { describe, expect, test } from 'vitest';

import { buildExcerpt } from './build-excerpt.ts';
import { MAXIMUM_EXCERPT_LENGTH } from './serialize-excerpt.ts';
import { createChatContext } from '../../../../test/chat.ts';
import { runUserTransaction } from '../../../database/transaction.ts';
import { getChild } from '../../children/queries.ts';

const AREA_MARKERS = {
  notes: 'Built a train map',
  meds: 'Biphentin',
  calendar: 'Speech therapy',
  profile: 'Dyspraxia',
};

/** Gives the child one record in each area. */
async function createRecordContext() {
  const context = await createChatContext({ owner: { plan: 'core' } });
  const { owner, child, params } = context;
  const medication = buildMedication({
    name: AREA_MARKERS.meds,
    startDate: '2027-01-31',
    prescriber: 'Dr. Okafor',
  });
  await owner.sendRequest(endpoints.updateChild, {
    params,
    body: {
      ...child,
      birthDate: '2018-09-02',
      diagnoses: [AREA_MARKERS.profile],
      school: 'Maple Grove',
    },
  });
  await owner.seedRecords('notes', child.id, [buildNote({ text: AREA_MARKERS.notes })]);
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [buildSchedule(medication)]);
  await owner.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);
  await owner.seedRecords('events', child.id, [
    buildEvent({ title: AREA_MARKERS.calendar, location: '12 Elm Street' }),
  ]);
  return { ...context, getSentText: () => JSON.stringify(context.aiClient.requests) };
}

describe('what reaches AiClient', () => {
  test.each(Object.keys(AREA_MARKERS))(
    'a member without %s sends every area but that one',
    async (area) => {
      const { sendMessage, createChatMember, getSentText } = await createRecordContext();

      await sendMessage('What is new?', {
        user: await createChatMember({ ...OWNER_RIGHTS, [area]: 'none' }),
      });

      const absentAreas = Object.keys(AREA_MARKERS).filter(
        (name) => !getSentText().includes(AREA_MARKERS[name]),
      );
      expect(absentAreas).toEqual([area]);
    },
  );

  test('holds no name, school, date of birth, prescriber or location', async () => {
    const { sendMessage, getSentText } = await createRecordContext();

    await sendMessage('What is new?');

    expect(getSentText()).not.toMatch(/Maya|Dana|Maple Grove|2018-09-02|Okafor|Elm Street/);
  });

  test('holds no e-mail address, even one typed into a note or a message', async () => {
    const { sendMessage, getSentText, owner, child } = await createRecordContext();
    await owner.seedRecords('notes', child.id, [
      buildNote({ text: `Teacher wrote to\n${owner.email}` }),
    ]);

    await sendMessage('Did renée.roy@school.on.ca write?');
    await sendMessage('And since?');

    expect(getSentText()).toContain('Teacher wrote to');
    expect(getSentText()).not.toContain('@');
  });

  test("a member's request holds neither the owner's name nor their e-mail address", async () => {
    const { sendMessage, createChatMember, getSentText } = await createRecordContext();

    await sendMessage('Who owns this record?', { user: await createChatMember(OWNER_RIGHTS) });

    expect(getSentText()).toContain(AREA_MARKERS.profile);
    expect(getSentText()).not.toMatch(/Dana|@/);
  });

  test("holds none of a sibling's records or chat", async () => {
    const { sendMessage, aiClient, owner } = await createRecordContext();
    await sendMessage('A question about the first child');
    const sibling = await owner.createChild({ name: 'Theo' });

    await owner.sendRequest(endpoints.sendChatMessage, {
      params: { childId: sibling.id },
      body: { text: 'Any trains this month or in January?' },
    });

    const firstChildPattern = new RegExp([...Object.values(AREA_MARKERS), 'first child'].join('|'));
    expect(JSON.stringify(aiClient.requests[1])).not.toMatch(firstChildPattern);
  });
});

describe('figures', () => {
  test('a night that two parents logged counts once', async () => {
    const { sendMessage, getLastExcerpt, owner, child } = await createChatContext();
    const buildSleepNote = (date, sleepHours) =>
      buildNote({ category: 'sleep', occurredAt: `${date}T12:00:00.000Z`, sleepHours });
    await owner.seedRecords('notes', child.id, [
      buildSleepNote('2026-03-01', 8),
      buildSleepNote('2026-03-01', 8),
      buildSleepNote('2026-03-03', 10),
    ]);

    await sendMessage('how was last March?');

    const { periodStatistics, monthlyStatistics } = getLastExcerpt();
    expect(periodStatistics[0]).toMatchObject({
      startDate: '2026-03-01',
      meanSleepHours: 9,
      nightCount: 2,
    });
    expect(monthlyStatistics).toMatchObject([
      { month: '2026-03', meanSleepHours: 9, nightCount: 2 },
    ]);
  });

  test.each([
    ['view', true],
    ['none', false],
  ])('with insights:%s, the excerpt has patterns: %s', async (insights, expected) => {
    const { sendMessage, getLastExcerpt, createChatMember, owner, child } =
      await createChatContext();
    const afternoonNotes = listDates({ startDate: '2027-01-01', endDate: '2027-01-31' }).map(
      (date) => buildNote({ category: 'behaviour', occurredAt: `${date}T21:00:00.000Z` }),
    );
    await owner.seedRecords('notes', child.id, afternoonNotes);

    await sendMessage('Any patterns?', {
      user: await createChatMember({ notes: 'view', insights }),
    });

    expect(getLastExcerpt().patterns.length > 0).toBe(expected);
  });

  test('gives the amount of each time of a schedule', async () => {
    const { sendMessage, getLastExcerpt, owner, child } = await createChatContext();
    const medication = buildMedication({ startDate: '2027-02-01' });
    await owner.seedRecords('medications', child.id, [medication]);
    await owner.seedRecords('medicationSchedules', child.id, [
      buildSchedule(medication, {
        times: ['08:00', '16:00'],
        doseOverrides: [{ time: '16:00', dose: 5 }],
      }),
    ]);

    await sendMessage('What does she take?');

    expect(getLastExcerpt()).toMatchObject({
      medications: [{ dosage: expect.stringMatching(/8:00.*10 mg.*4:00.*5 mg/) }],
      doses: [{ amount: '5 mg' }, { amount: '10 mg' }],
    });
  });

  test('gives recent doses and their adherence', async () => {
    const { sendMessage, getLastExcerpt } = await createRecordContext();

    await sendMessage('Did she get her medication?');

    const { doses, periodStatistics } = getLastExcerpt();
    expect(doses).toMatchObject([{ status: 'taken', givenAt: ['08:00'] }, { status: 'missed' }]);
    expect(periodStatistics[0].adherence).toMatchObject([
      { medication: 'Biphentin', percentage: 50 },
    ]);
  });
});

test('a range omits the notes and figures outside it', async () => {
  const { owner, child, database, clock } = await createChatContext();
  const lastNote = buildNote({ occurredAt: '2027-01-01T04:59:00.000Z' });
  await owner.seedRecords('notes', child.id, [
    buildNote({ occurredAt: '2026-11-30T15:00:00.000Z' }),
    lastNote,
    buildNote({ occurredAt: '2027-01-01T05:00:00.000Z' }),
  ]);

  const { data } = await runUserTransaction(database, owner, async (transaction) =>
    buildExcerpt(transaction, {
      child: await getChild(transaction, child.id, clock.getTime()),
      now: clock.getTime(),
      range: { startDate: '2026-12-01', endDate: '2026-12-31' },
    }),
  );

  expect(JSON.parse(data)).toMatchObject({
    periodNotes: [{ id: lastNote.id }],
    periodStatistics: [{ noteCount: 1 }],
    monthlyStatistics: [{ month: '2026-12' }],
  });
});

describe('a record of 20,000 notes', () => {
  /** Inserts ten years of notes, many of which share words with the questions below. */
  function insertRoutineNotes({ executeSql, child }) {
    return executeSql(
      `insert into notes (child_id, id, category, occurred_at, occurred_date, text, is_milestone, tags, source, updated_at, version)
      select $1, gen_random_uuid(), 'moment', occurred_at, (occurred_at at time zone 'America/Toronto')::date,
        ($2::text[])[1 + index % 5], false, '[]', 'manual', occurred_at, 0
      from generate_series(1, 19999) as index,
        lateral (select timestamptz '2027-02-01' - index * interval '263 minutes' as occurred_at) as times`,
      [
        child.id,
        [
          'Refused her shoes',
          'First one ready for the bus',
          'Hair tied back for gym',
          'Last to leave the pool',
          'Ate all her pasta',
        ],
      ],
    );
  }

  test.each([
    ['when did she first tie her shoes?', 'Tied her shoes by herself!', '2020-05-14T15:00:00.000Z'],
    [
      'has she ever been happy at the dentist?',
      'No tears at the dentist',
      '2018-02-01T15:00:00.000Z',
    ],
    ['how was last March?', 'New aide', '2026-03-09T15:00:00.000Z'],
  ])(
    '"%s" gets the one old note that it needs, within the maximum size',
    async (question, text, occurredAt) => {
      const context = await createChatContext();
      await insertRoutineNotes(context);
      await context.owner.seedRecords('notes', context.child.id, [buildNote({ text, occurredAt })]);

      await context.sendMessage(question);

      const { data } = context.aiClient.requests[0];
      expect(data).toContain(text);
      expect(data.length).toBeLessThanOrEqual(MAXIMUM_EXCERPT_LENGTH);
    },
  );

  test('has figures for every month, and says that the notes were cut', async () => {
    const context = await createChatContext();
    await insertRoutineNotes(context);

    await context.sendMessage('How is she?');

    const { monthlyStatistics, cutSections } = context.getLastExcerpt();
    expect(monthlyStatistics.reduce((total, { noteCount }) => total + noteCount, 0)).toBe(19_999);
    expect(cutSections).toEqual(['recentNotes']);
  });
});

test('notes of the maximum length stay within the maximum size', async () => {
  const { sendMessage, aiClient, owner, child } = await createChatContext();
  const notes = Array.from({ length: 60 }, () => buildNote({ text: 'swing "\n'.repeat(625) }));
  await owner.seedRecords('notes', child.id, notes);

  await sendMessage('Did she like the swing in January?');

  expect(aiClient.requests[0].data.length).toBeLessThanOrEqual(MAXIMUM_EXCERPT_LENGTH);
});
