import { buildBehaviourNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { describe, expect, test } from 'vitest';

import { createBriefContext } from '../../../test/brief-context.ts';

const MEMBER_RIGHTS = { calendar: 'view', insights: 'view', notes: 'view' };

function buildRecentNote(text) {
  return buildBehaviourNote('2027-01-30', { text });
}

describe.each(['createBrief', 'createNarrative'])('%s', (requestName) => {
  test.each([
    ['the owner', false, true],
    ['the member', true, false],
  ])('sends nothing without the consent of %s', async (_, hasOwnerConsent, hasMemberConsent) => {
    const context = await createBriefContext({ hasAiConsent: hasOwnerConsent });
    const user = await context.createChatMember(MEMBER_RIGHTS, { hasAiConsent: hasMemberConsent });

    const { body } = await context[requestName]({ user });

    expect(body.errorCode).toBe('AI_CONSENT_REQUIRED');
    expect(context.aiClient.requests).toEqual([]);
  });

  test('sends no e-mail address', async () => {
    const context = await createBriefContext();
    const event = buildEvent({ title: 'clinic@example.com', notes: 'Copy nurse@example.com' });
    await context.seedRecords('events', [event]);
    await context.seedRecords('notes', [buildRecentNote(`Wrote to ${context.owner.email}`)]);

    await context[requestName]({ eventId: event.id });

    const sentText = JSON.stringify(context.aiClient.requests);
    expect(sentText).toContain('Wrote to');
    expect(sentText).not.toContain('@');
  });

  test("sends no sibling's record", async () => {
    const context = await createBriefContext();
    const { owner } = context;
    const sibling = await owner.createChild({ name: 'Sibling' });
    await owner.seedRecords('notes', sibling.id, [buildRecentNote('Sibling note')]);
    await owner.seedRecords('events', sibling.id, [buildEvent({ title: 'Sibling event' })]);
    await owner.seedRecords('medications', sibling.id, [buildMedication({ name: 'Sibling drug' })]);

    await context[requestName]();

    expect(context.getLastExcerpt().periodStatistics).toMatchObject([{ noteCount: 7 }]);
    expect(JSON.stringify(context.aiClient.requests)).not.toContain('Sibling');
  });

  test('sends no other appointment', async () => {
    const context = await createBriefContext();
    await context.seedRecords('events', [buildEvent({ title: 'Family mediation' })]);

    await context[requestName]();

    expect(context.aiClient.requests[0].data).not.toContain('Family mediation');
  });

  test('sends no medication for a member without meds:view', async () => {
    const context = await createBriefContext();
    await context.seedRecords('medications', [buildMedication({ name: 'Guanfacine' })]);

    await context[requestName]();
    await context[requestName]({ user: await context.createChatMember(MEMBER_RIGHTS) });

    const [ownerRequest, memberRequest] = context.aiClient.requests;
    expect(ownerRequest.data).toContain('Guanfacine');
    expect(JSON.stringify(memberRequest)).not.toContain('Guanfacine');
  });
});

test.each([
  ['createBrief', 'assistant'],
  ['createBrief', 'calendar'],
  ['createNarrative', 'assistant'],
  ['createNarrative', 'insights'],
  ['createNarrative', 'notes'],
])('%s sends nothing for a member without the %s right', async (requestName, area) => {
  const context = await createBriefContext();
  const user = await context.createChatMember({ ...MEMBER_RIGHTS, [area]: 'none' });

  const { body } = await context[requestName]({ user });

  expect(body.errorCode).toBe('FORBIDDEN');
  expect(context.aiClient.requests).toEqual([]);
});

test('a brief sends no note or note figure for a member without notes:view', async () => {
  const { createBrief, createChatMember, aiClient } = await createBriefContext();

  await createBrief({ user: await createChatMember({ calendar: 'view' }) });

  expect(aiClient.requests[0].data).not.toMatch(/sleep/i);
});

test("a brief sends its appointment's notes, and not its location", async () => {
  const { createBrief, seedRecords, getLastExcerpt } = await createBriefContext();
  const event = buildEvent({ title: 'Dietitian', notes: 'Ask about lunch', location: 'Room 4' });
  await seedRecords('events', [event]);

  await createBrief({ eventId: event.id });

  expect(getLastExcerpt().appointment).toEqual([
    { title: 'Dietitian', date: '2027-02-02', notes: 'Ask about lunch' },
  ]);
});

test("a brief sends the notes of its lookback, by the child's dates", async () => {
  const { createBrief, seedRecords, getLastExcerpt } = await createBriefContext();
  await seedRecords('notes', [
    buildBehaviourNote('2027-01-18', { time: '21:30' }),
    buildBehaviourNote('2027-01-19', { time: '00:10' }),
    buildBehaviourNote('2027-02-01', { time: '20:15' }),
  ]);

  await createBrief({ lookbackDays: 14 });

  const notes = getLastExcerpt().periodNotes.filter(({ category }) => category === 'behaviour');
  expect(notes.map(({ date }) => date).sort()).toEqual(['2027-01-19', '2027-02-01']);
});

test('one taken dose in a year is sent as 1%, as the chart shows it', async () => {
  const { createBrief, seedRecords, getLastExcerpt } = await createBriefContext();
  const medication = buildMedication({
    startDate: '2026-01-01',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  await seedRecords('medications', [medication]);
  await seedRecords('medicationSchedules', [buildSchedule(medication)]);
  await seedRecords('doseLogs', [buildDoseLog(medication, { scheduledDate: '2027-02-01' })]);

  await createBrief({ lookbackDays: 365 });

  expect(getLastExcerpt().periodStatistics[0].adherence).toMatchObject([
    { takenCount: 1, totalCount: 365, percentage: 1 },
  ]);
});
