import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@care/domain/time/durations';
import { describe, expect, test, vi } from 'vitest';

import { reserveAiRequest } from './usage-queries.ts';
import { buildChatResult, createChatContext } from '../../../test/chat-context.ts';
import { runUserTransaction } from '../../database/transaction.ts';

const INVALID_RESULT = buildChatResult({ notes: [{ category: 'weather', text: 'Rain' }] });

describe('consent', () => {
  test.each([
    ['the owner', false, true],
    ['the member', true, false],
  ])(
    'nothing reaches the AI without the consent of %s',
    async (_, hasOwnerConsent, hasMemberConsent) => {
      const context = await createChatContext({ owner: { hasAiConsent: hasOwnerConsent } });
      const user = await context.createChatMember(
        { notes: 'view' },
        { hasAiConsent: hasMemberConsent },
      );

      const response = await context.sendMessage('slept badly', { user });

      expect(response).toMatchObject({
        statusCode: 403,
        body: { errorCode: 'AI_CONSENT_REQUIRED' },
      });
      expect(context.aiClient.requests).toEqual([]);
    },
  );
});

describe('quota', () => {
  test('concurrent requests use exactly the remaining quota', async () => {
    const { sendMessage, setRequestCount, aiClient, createChatMember, owner } =
      await createChatContext();
    const member = await createChatMember({});
    await setRequestCount('2027-02', 27);

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        sendMessage('slept badly', { user: index % 2 ? owner : member }),
      ),
    );

    expect(responses.filter(({ body }) => body.errorCode === 'AI_QUOTA_EXCEEDED')).toHaveLength(9);
    expect(aiClient.requests).toHaveLength(3);
  });

  test('a retry that arrives during the first call is counted once', async () => {
    const { aiClient, sendMessage, getUsage } = await createChatContext();
    const messageId = randomUUID();
    vi.spyOn(aiClient, 'generateOutput').mockImplementationOnce(async () => {
      await sendMessage('slept badly', { messageId });
      return buildChatResult();
    });

    await sendMessage('slept badly', { messageId });

    expect((await getUsage()).requestCount).toBe(1);
  });

  test('a failed call frees the last request of the quota at once', async () => {
    const { aiClient, sendMessage, setRequestCount } = await createChatContext();
    await setRequestCount('2027-02', 29);
    aiClient.queueResults({ status: 'unavailable', reason: 'statusCode=429' });
    await sendMessage('slept badly');

    expect((await sendMessage('slept badly')).statusCode).toBe(200);
  });

  test('the reservation of a crashed process expires', async () => {
    const { sendMessage, setRequestCount, database, owner, child, clock } =
      await createChatContext();
    await setRequestCount('2027-02', 29);
    await runUserTransaction(database, owner, (transaction) =>
      reserveAiRequest(transaction, child, clock.getTime()),
    );

    clock.advanceTime(6 * MINUTE_MS);

    expect((await sendMessage('slept badly')).statusCode).toBe(200);
  });

  test("a member uses the owner's plan and quota", async () => {
    const { sendMessage, createChatMember, getUsage } = await createChatContext({
      owner: { plan: 'core' },
    });
    const user = await createChatMember({}, { plan: 'pro' });

    await sendMessage('slept badly', { user });

    const expectedUsage = { requestCount: 1, maximumRequestCount: 300, resetDate: '2027-03-01' };
    expect([await getUsage(), await getUsage(user)]).toEqual([expectedUsage, expectedUsage]);
  });

  test.each([
    ['2027-03-01T04:30:00Z', 403],
    ['2027-03-01T05:00:00Z', 200],
  ])("with February's quota used, a request at %s gets %d", async (now, expectedStatusCode) => {
    const { sendMessage, setRequestCount } = await createChatContext({ now });
    await setRequestCount('2027-02', 30);

    expect((await sendMessage('slept badly')).statusCode).toBe(expectedStatusCode);
  });
});

describe('failures', () => {
  test.each([
    ['an unavailable provider', [{ status: 'unavailable', reason: 'statusCode=429' }], 'AI_BUSY'],
    ['a refusal', [{ status: 'refused', reason: 'stopReason=refusal' }], 'AI_REFUSED'],
    ['invalid output twice', [INVALID_RESULT, INVALID_RESULT], 'AI_BUSY'],
  ])('%s is not counted and stores no message', async (_, results, expectedErrorCode) => {
    const { aiClient, sendMessage, getUsage, listMessages } = await createChatContext();
    aiClient.queueResults(...results);

    const { body } = await sendMessage('slept badly');

    expect(body.errorCode).toBe(expectedErrorCode);
    expect((await getUsage()).requestCount).toBe(0);
    expect((await listMessages()).messages).toEqual([]);
  });

  test('invalid output is retried, and the request is counted once', async () => {
    const { aiClient, sendMessage, getUsage } = await createChatContext();
    aiClient.queueResults(INVALID_RESULT, buildChatResult({ reply: 'Second attempt' }));

    const { body } = await sendMessage('slept badly');

    expect(body.reply).toBe('Second attempt');
    expect((await getUsage()).requestCount).toBe(1);
  });

  test('a member who loses an area during the call gets no reply, and it is not counted', async () => {
    const { aiClient, sendMessage, getUsage, createChatMember, executeSql } =
      await createChatContext();
    const user = await createChatMember({ notes: 'view' });
    vi.spyOn(aiClient, 'generateOutput').mockImplementation(async () => {
      await executeSql(`update memberships set rights = rights || '{"notes": "none"}'`);
      return buildChatResult();
    });

    const { body } = await sendMessage('How did she sleep?', { user });

    expect(body.errorCode).toBe('FORBIDDEN');
    expect(await executeSql('select from chat_messages')).toEqual([]);
    expect((await getUsage()).requestCount).toBe(0);
  });
});

test('records an audit event for the caller', async () => {
  const { sendMessage, createChatMember, executeSql } = await createChatContext();
  const user = await createChatMember({});

  await sendMessage('slept badly', { user });

  expect(await executeSql('select action, actor_id from audit_events')).toEqual([
    { action: 'aiRequested', actor_id: user.userId },
  ]);
});
