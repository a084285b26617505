import { endpoints } from '@care/domain/api/endpoints';

import { createTestContext } from './test-context.ts';

/** 20:30 on 1 February in Toronto. */
const NOW = '2027-02-02T01:30:00.000Z';

export function buildChatResult(fields = {}) {
  return {
    status: 'completed',
    output: { reply: 'Noted.', notes: [], doses: [], citedIds: [], ...fields },
  };
}

/** Like `createTestContext`, with an owner who has consented to AI. */
export async function createChatContext({ now = NOW, owner } = {}) {
  const context = await createTestContext({ now, owner: { hasAiConsent: true, ...owner } });
  const params = { childId: context.child.id };

  return {
    ...context,
    params,
    createChatMember: (rights, options) =>
      context.createMember({ assistant: 'use', ...rights }, { hasAiConsent: true, ...options }),
    sendMessage: (text, { user = context.owner, messageId } = {}) =>
      user.sendRequest(endpoints.sendChatMessage, { params, body: { text, messageId } }),
    listMessages: async ({ user = context.owner, afterId } = {}) =>
      (await user.sendRequest(endpoints.listChatMessages, { params, query: { afterId } })).body,
    getUsage: async (user = context.owner) =>
      (await user.sendRequest(endpoints.getAiUsage, { params })).body,
    setRequestCount: (month, requestCount) =>
      context.executeSql('insert into ai_usage values ($1, $2, $3)', [
        context.owner.userId,
        month,
        requestCount,
      ]),
    getLastExcerpt: () => JSON.parse(context.aiClient.requests.at(-1).data),
  };
}
