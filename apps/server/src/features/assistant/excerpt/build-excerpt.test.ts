import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { buildSleepNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { listDates } from '@care/domain/time/dates';
import { describe, expect, test } from 'vitest';

import { buildExcerpt } from './build-excerpt.ts';
import { createChatContext } from '../../../../test/chat-context.ts';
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

/** A medication of 5 and 6 October 2026, of which the first dose was taken. */
async function createOldDoseContext() {
  const context = await createChatContext();
  const { owner, child } = context;
  const medication = buildMedication({ startDate: '2026-10-05', endDate: '2026-10-06' });
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [buildSchedule(medication)]);
  await owner.seedRecords('doseLogs', child.id, [
    buildDoseLog(medication, { scheduledDate: '2026-10-05' }),
  ]);
  return context;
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

  test.each([
    ['What is new?', []],
    ['Did she take it on October 5, 2026?', [{ status: 'taken' }]],
  ])(
    '"%s" lists the doses of an old date only if it names the date',
    async (question, expectedDoses) => {
      const { sendMessage, getLastExcerpt } = await createOldDoseContext();

      await sendMessage(question);

      expect(getLastExcerpt().doses).toMatchObject(expectedDoses);
    },
  );

  test('gives the adherence of a month that the question does not name', async () => {
    const { sendMessage, getLastExcerpt } = await createOldDoseContext();

    await sendMessage('What is new?');

    expect(getLastExcerpt().monthlyStatistics).toEqual([
      { month: '2026-10', adherencePercentage: 50 },
    ]);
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
