import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { DAY_MS } from '@care/domain/time/durations';
import { describe, expect, test } from 'vitest';

import { buildChatResult, createChatContext } from '../../../test/chat-context.ts';

async function seedMelatonin({ owner, child }) {
  const medication = buildMedication({ name: 'Melatonin' });
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [
    buildSchedule(medication, { times: ['19:30'] }),
  ]);
  return medication;
}

describe('proposals', () => {
  test('an update gives note proposals', async () => {
    const { sendMessage } = await createChatContext();

    const { body } = await sendMessage('slept badly, up at 3am, grumpy at breakfast');

    expect(body).toMatchObject({
      kind: 'answer',
      noteProposals: [
        { category: 'sleep', source: 'assistant' },
        { category: 'mood', source: 'assistant' },
      ],
    });
  });

  test('a note proposal is not saved as a note', async () => {
    const { sendMessage, pullRecords } = await createChatContext();

    await sendMessage('slept badly');

    expect(await pullRecords('notes')).toEqual([]);
  });

  test('"Gave melatonin at 8" gives one proposal, even if the model repeats it', async () => {
    const context = await createChatContext();
    const { id: medicationId } = await seedMelatonin(context);
    const dose = {
      medicationId,
      status: 'taken',
      occurredAt: { date: '2027-02-01', time: '20:00' },
    };
    context.aiClient.queueResults(buildChatResult({ doses: [dose, dose] }));

    const { body } = await context.sendMessage('Gave melatonin at 8');

    expect(body.doseProposals).toMatchObject([
      {
        medicationId,
        scheduledDate: '2027-02-01',
        scheduledTime: '19:30',
        occurredAt: '2027-02-02T01:00:00.000Z',
      },
    ]);
  });

  test('the reply says so when a dose matches no medication', async () => {
    const { aiClient, sendMessage } = await createChatContext();
    aiClient.queueResults(
      buildChatResult({ doses: [{ medicationId: 'invented', status: 'taken' }] }),
    );

    const { body } = await sendMessage('Gave melatonin at 8');

    expect(body).toMatchObject({
      doseProposals: [],
      reply: expect.stringContaining("isn't recorded"),
    });
  });

  test.each(['slept badly', 'gave melatonin'])(
    'a member who can only view gets no proposal for "%s"',
    async (text) => {
      const context = await createChatContext();
      await seedMelatonin(context);
      const user = await context.createChatMember({ notes: 'view', meds: 'view' });

      const { body } = await context.sendMessage(text, { user });

      expect(body).toMatchObject({
        noteProposals: [],
        doseProposals: [],
        reply: expect.stringContaining("You can't"),
      });
    },
  );
});

test('drops a citation of a record outside the excerpt', async () => {
  const { aiClient, sendMessage, owner, child } = await createChatContext();
  const note = buildNote();
  const deletedNote = buildNote({ deletedAt: '2027-01-06T00:00:00.000Z' });
  await owner.seedRecords('notes', child.id, [note, deletedNote]);
  aiClient.queueResults(buildChatResult({ citedIds: [deletedNote.id, note.id, 'invented'] }));

  const { body } = await sendMessage('Who did she wave to?');

  expect(body.citations).toEqual([
    { collection: 'notes', recordId: note.id, label: 'Moment, Jan 5, 2027' },
  ]);
});

test.each([
  ['blank text', ' '],
  ['5,001 characters', 'a'.repeat(5001)],
  ['a NUL character', 'a\u0000'],
  ['a number', 12],
])('rejects %s', async (_, text) => {
  const { sendMessage } = await createChatContext();

  expect((await sendMessage(text)).body.errorCode).toBe('INVALID_REQUEST');
});

test.each([
  "'); drop table notes; -- \\ ( [ * & | ! :*",
  '😀 睡眠 été',
  'x'.repeat(5000),
  'the',
  '99999999 years ago?',
])('answers unusual text %#', async (text) => {
  const { sendMessage, owner, child } = await createChatContext();
  await owner.seedRecords('notes', child.id, [buildNote({ text })]);

  expect((await sendMessage(text)).statusCode).toBe(200);
});

describe('emergencies', () => {
  test('the fixed reply needs no consent, no quota and no AI', async () => {
    const { aiClient, sendMessage, setRequestCount } = await createChatContext({
      owner: { hasAiConsent: false },
    });
    await setRequestCount('2027-02', 30);

    const { body } = await sendMessage('not breathing');

    expect(body).toMatchObject({ kind: 'emergency', reply: expect.stringContaining('911') });
    expect(aiClient.requests).toEqual([]);
  });

  test("the user's text is proposed as a note", async () => {
    const { sendMessage } = await createChatContext();
    const text = 'had a seizure this morning, fine now';

    expect((await sendMessage(text)).body.noteProposals).toMatchObject([{ text }]);
  });

  test('an emergency message is not replayed to the AI later', async () => {
    const { aiClient, sendMessage } = await createChatContext();
    await sendMessage('I want to end my life');

    await sendMessage('slept well');

    expect(aiClient.requests[0].messages).toEqual([{ role: 'user', content: 'slept well' }]);
  });

  test('an emergency that only the model recognizes gets the same fixed reply', async () => {
    const { aiClient, sendMessage } = await createChatContext();
    const { body: expected } = await sendMessage('not breathing');
    aiClient.queueResults(buildChatResult({ emergencyKinds: ['immediateDanger'] }));

    const { body } = await sendMessage('mi hijo no respira');

    expect(body).toMatchObject({ kind: 'emergency', reply: expected.reply });
  });
});

describe('history', () => {
  test('earlier messages are replayed to the AI', async () => {
    const { aiClient, sendMessage } = await createChatContext();
    aiClient.queueResults(buildChatResult({ reply: 'Nine hours.' }));
    await sendMessage('How did she sleep?');

    await sendMessage('And before that?');

    expect(aiClient.requests[1].messages).toEqual([
      { role: 'user', content: 'How did she sleep?' },
      { role: 'assistant', content: 'Nine hours.' },
      { role: 'user', content: 'And before that?' },
    ]);
  });

  test("yesterday's messages are not replayed to the AI", async () => {
    const { aiClient, sendMessage, clock } = await createChatContext();
    await sendMessage('Gave melatonin at 8');
    clock.advanceTime(DAY_MS);

    await sendMessage('Did she get it?');

    expect(aiClient.requests[1].messages).toEqual([{ role: 'user', content: 'Did she get it?' }]);
  });

  test('a retry with the same messageId returns the stored reply and is counted once', async () => {
    const { sendMessage, getUsage } = await createChatContext();
    const messageId = randomUUID();
    const response = await sendMessage('slept badly', { messageId });

    expect(await sendMessage('slept badly', { messageId })).toEqual(response);
    expect(await getUsage()).toMatchObject({ requestCount: 1 });
  });

  test('concurrent requests with one messageId store one exchange', async () => {
    const { sendMessage, listMessages } = await createChatContext();
    const messageId = randomUUID();

    const [first, second] = await Promise.all(
      [1, 2].map(() => sendMessage('slept badly', { messageId })),
    );

    expect(second).toEqual(first);
    expect((await listMessages()).messages).toHaveLength(2);
  });

  test('lists the messages after afterId', async () => {
    const { sendMessage, listMessages } = await createChatContext();
    const { body: first } = await sendMessage('slept badly');
    const { body: second } = await sendMessage('ate well');

    expect(await listMessages({ afterId: first.assistantMessage.id })).toEqual({
      messages: [second.userMessage, second.assistantMessage],
      isFirstPage: false,
      hasMore: false,
    });
  });

  test('after the chat is cleared, an old afterId restarts the history', async () => {
    const { sendMessage, listMessages, owner, params } = await createChatContext();
    const { body } = await sendMessage('slept badly');

    await owner.sendRequest(endpoints.deleteChatMessages, { params });

    expect(await listMessages({ afterId: body.assistantMessage.id })).toMatchObject({
      messages: [],
      isFirstPage: true,
    });
  });

  test.each([
    ['loses an area', `update memberships set rights = rights || '{"meds": "none"}'`, 0],
    ['is revoked', `update memberships set status = 'revoked'`, 0],
    ['is deleted', 'delete from memberships', 0],
    ['drops from edit to view', `update memberships set rights = rights || '{"meds": "view"}'`, 2],
    ['gains an area', `update memberships set rights = rights || '{"notes": "view"}'`, 2],
  ])('a membership that %s leaves the expected messages', async (_, statement, expectedCount) => {
    const { sendMessage, createChatMember, executeSql, listMessages } = await createChatContext();
    const user = await createChatMember({ meds: 'edit' });
    await sendMessage('slept badly', { user });
    await sendMessage('ate well');

    await executeSql(statement);

    expect(
      await executeSql('select from chat_messages where user_id = $1', [user.userId]),
    ).toHaveLength(expectedCount);
    expect((await listMessages()).messages).toHaveLength(2);
  });
});

test('stores a report of AI output', async () => {
  const { owner, params, executeSql } = await createChatContext();
  const body = { outputKind: 'chat', reason: 'unsafe', content: 'Reported reply' };

  await owner.sendRequest(endpoints.reportAiOutput, { params, body });

  expect(await executeSql('select user_id, reason, content from ai_reports')).toEqual([
    { user_id: owner.userId, reason: 'unsafe', content: 'Reported reply' },
  ]);
});
