import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import type { ChatExchange } from '@care/domain/assistant/chat-message';
import type { ChatResponse } from '@care/domain/assistant/endpoints';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { deleteChatMessages, listChatMessages } from './chat-queries.ts';
import { replyToMessage } from './reply-to-message.ts';
import { getAiUsage } from './usage-queries.ts';
import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireAccess } from '../../http/require-access.ts';
import { getChild } from '../children/queries.ts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'aiReport', maximumCount: 20, windowMs: HOUR_MS };

function createChatResponse(exchange: ChatExchange): ChatResponse {
  const { content, emergencyServices, noteProposals, doseProposals, citations } =
    exchange.assistantMessage;
  const kind = emergencyServices.length > 0 ? 'emergency' : 'answer';
  return { ...exchange, kind, reply: content, noteProposals, doseProposals, citations };
}

export function registerAssistantRoutes(server: FastifyInstance, context: ServerContext): void {
  const { clock, logger } = context;

  registerEndpoint(server, endpoints.sendChatMessage, async ({ params, body, ...userScope }) => {
    const exchange = await replyToMessage(context, userScope, params.childId, {
      messageId: body.messageId ?? randomUUID(),
      text: body.text.trim(),
      now: clock.getTime(),
      generateId: randomUUID,
    });
    return createChatResponse(exchange);
  });

  registerEndpoint(
    server,
    endpoints.listChatMessages,
    ({ params: { childId }, query, userId, runTransaction }) =>
      runTransaction(async (transaction) => {
        await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
        return listChatMessages(transaction, { childId, userId }, query.afterId);
      }),
  );

  registerEndpoint(
    server,
    endpoints.deleteChatMessages,
    ({ params: { childId }, userId, runTransaction }) =>
      runTransaction(async (transaction) => {
        await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
        await deleteChatMessages(transaction, { childId, userId });
      }),
  );

  registerEndpoint(server, endpoints.getAiUsage, ({ params: { childId }, runTransaction }) =>
    runTransaction(async (transaction) => {
      await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
      const now = clock.getTime();
      return getAiUsage(transaction, await getChild(transaction, childId, now), now);
    }),
  );

  registerEndpoint(
    server,
    endpoints.reportAiOutput,
    async ({ params: { childId }, body, userId, runTransaction }) => {
      await consumeRateLimit(context, REPORT_RATE_LIMIT, userId);
      await runTransaction(async (transaction) => {
        await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
        await transaction
          .insertInto('aiReports')
          .values({ ...body, childId, createdAt: clock.getTime().toISOString() })
          .execute();
      });
      logger.warn({ outputKind: body.outputKind, reason: body.reason }, 'AI output was reported');
    },
  );
}
