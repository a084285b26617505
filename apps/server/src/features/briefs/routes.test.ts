import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import { buildBehaviourNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import { describe, expect, test } from 'vitest';

import { createBriefContext } from '../../../test/brief-context.ts';

const CONTENT = { questions: 'Sleep?', concerns: 'Lunch', changes: 'Reading', medications: '' };

describe('createBrief', () => {
  test('stores the four sections, for the last 30 days by default', async () => {
    const { aiClient, createBrief, listBriefs, event } = await createBriefContext();
    aiClient.queueResults({ status: 'completed', output: CONTENT });

    await createBrief();

    expect(await listBriefs()).toMatchObject([
      { eventId: event.id, lookbackDays: 30, endDate: '2027-02-01', content: CONTENT },
    ]);
  });

  test('the lookback of a past appointment ends on its date', async () => {
    const { createBrief, seedRecords } = await createBriefContext();
    const event = buildEvent({ startAt: '2027-01-16T01:00:00.000Z' });
    await seedRecords('events', [event]);

    expect((await createBrief({ eventId: event.id })).body.endDate).toBe('2027-01-15');
  });

  test("requires a paid plan of the owner, whatever the member's plan", async () => {
    const { createBrief, createChatMember, aiClient } = await createBriefContext({ plan: 'free' });
    const user = await createChatMember({ calendar: 'view' }, { plan: 'pro' });

    expect((await createBrief({ user })).body.errorCode).toBe('PLAN_LIMIT_REACHED');
    expect(aiClient.requests).toEqual([]);
  });

  test('a retry with the same briefId returns the stored brief and uses no quota', async () => {
    const { createBrief, getUsage } = await createBriefContext();
    const briefId = randomUUID();
    const firstResponse = await createBrief({ briefId });

    expect(await createBrief({ briefId })).toEqual(firstResponse);
    expect((await getUsage()).requestCount).toBe(1);
  });

  test('output without every section is not stored', async () => {
    const { aiClient, createBrief, listBriefs } = await createBriefContext();
    const result = { status: 'completed', output: { questions: 'Sleep?' } };
    aiClient.queueResults(result, result);

    expect((await createBrief()).body.errorCode).toBe('AI_BUSY');
    expect(await listBriefs()).toEqual([]);
  });

  test("rejects a sibling's appointment", async () => {
    const { createBrief, owner } = await createBriefContext();
    const sibling = await owner.createChild({ name: 'Leo' });
    const event = buildEvent();
    await owner.seedRecords('events', sibling.id, [event]);

    expect((await createBrief({ eventId: event.id })).statusCode).toBe(403);
  });

  test.each([0, 1.5, 366])('rejects lookbackDays=%d', async (lookbackDays) => {
    const { createBrief } = await createBriefContext();

    expect((await createBrief({ lookbackDays })).statusCode).toBe(400);
  });
});

describe('a stored brief', () => {
  test('keeps the concurrent edits of two devices', async () => {
    const { createBrief, updateBrief, listBriefs } = await createBriefContext();
    const { body: brief } = await createBrief();

    await Promise.all([
      updateBrief(brief, { questions: 'Appetite?' }),
      updateBrief(brief, { questions: 'Bedtime?' }),
    ]);

    const [{ content }] = await listBriefs();
    expect(content.questions.split('\n').sort()).toEqual(['Appetite?', 'Bedtime?']);
  });

  test('rejects an edit whose merge exceeds the maximum length', async () => {
    const { createBrief, updateBrief } = await createBriefContext();
    const { body: brief } = await createBrief();
    await updateBrief(brief, { questions: 'a'.repeat(3000) });

    expect((await updateBrief(brief, { questions: 'b'.repeat(3000) })).statusCode).toBe(400);
  });

  test('stays editable after a downgrade', async () => {
    const { createBrief, updateBrief, executeSql } = await createBriefContext();
    const { body: brief } = await createBrief();
    await executeSql(`update users set plan = 'free'`);

    expect((await updateBrief(brief, CONTENT)).body.content).toEqual(CONTENT);
  });

  test('is deleted by its author', async () => {
    const { createBrief, deleteBrief, listBriefs } = await createBriefContext();

    await deleteBrief((await createBrief()).body);

    expect(await listBriefs()).toEqual([]);
  });

  test.each(['updateBrief', 'deleteBrief'])(
    "of a member is unchanged by the owner's %s",
    async (requestName) => {
      const context = await createBriefContext();
      const user = await context.createChatMember({ calendar: 'view' });
      const { body: brief } = await context.createBrief({ user });

      await context.owner.sendRequest(endpoints[requestName], {
        params: { ...context.params, briefId: brief.id },
        body: { base: brief.content, edited: CONTENT },
      });

      expect(await context.listBriefs(user)).toEqual([brief]);
    },
  );

  test('is deleted when its author loses an area', async () => {
    const { createBrief, createChatMember, executeSql, owner } = await createBriefContext();
    await createBrief();
    await createBrief({ user: await createChatMember({ calendar: 'view', notes: 'view' }) });

    await executeSql(`update memberships set rights = rights || '{"notes": "none"}'`);

    expect(await executeSql('select user_id from briefs')).toEqual([{ user_id: owner.userId }]);
  });
});

describe('createNarrative', () => {
  test.each([
    ['free', '2026-11-02', undefined],
    ['free', '2026-10-31', 'PLAN_LIMIT_REACHED'],
    ['core', '2026-02-02', undefined],
  ])('plan=%s and startDate=%s give errorCode=%s', async (plan, startDate, expectedErrorCode) => {
    const { createNarrative } = await createBriefContext({ plan });

    expect((await createNarrative({ startDate })).body.errorCode).toBe(expectedErrorCode);
  });

  test('a range with 5 notes and no sleep or mood figure gives a narrative', async () => {
    const { createNarrative, seedRecords } = await createBriefContext();
    const date = '2027-01-10';
    await seedRecords(
      'notes',
      Array.from({ length: 5 }, () => buildBehaviourNote(date)),
    );

    expect((await createNarrative({ startDate: date, endDate: date })).statusCode).toBe(200);
  });

  test('a range with 4 notes is rejected and uses no quota', async () => {
    const { createNarrative, getUsage } = await createBriefContext();

    expect((await createNarrative({ startDate: '2027-01-29' })).statusCode).toBe(400);
    expect((await getUsage()).requestCount).toBe(0);
  });
});
