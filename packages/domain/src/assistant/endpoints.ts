import { object } from 'yup';

import { aiReportSchema } from './ai-report.ts';
import type { AiUsage } from './ai-usage.ts';
import { MAXIMUM_MESSAGE_LENGTH, type ChatExchange, type ChatMessage } from './chat-message.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { KILOBYTE } from '../bytes/units.ts';
import { childParamsSchema } from '../children/child.ts';
import { SECOND_MS } from '../time/durations.ts';
import { createRequiredTextField, idField } from '../validation/fields.ts';

/** The server's limit for one AI request, with its retry. */
export const AI_CALL_TIMEOUT_MS = 55 * SECOND_MS;
/** The `timeoutMs` of every endpoint that calls the AI provider. */
export const AI_ENDPOINT_TIMEOUT_MS = AI_CALL_TIMEOUT_MS + 10 * SECOND_MS;

export interface ChatResponse
  extends ChatExchange, Pick<ChatMessage, 'noteProposals' | 'doseProposals' | 'citations'> {
  kind: 'answer' | 'emergency';
  reply: string;
}

export interface ChatMessagePage {
  /** Oldest first. */
  messages: ChatMessage[];
  /** True if `afterId` was absent or no longer exists, so the page starts the history. */
  isFirstPage: boolean;
  hasMore: boolean;
}

const chatMessagesEndpoint = {
  path: '/v1/children/:childId/chat-messages',
  access: 'user',
  params: childParamsSchema,
} as const;

export const assistantEndpoints = {
  sendChatMessage: {
    ...chatMessagesEndpoint,
    method: 'POST',
    body: object({
      text: createRequiredTextField(MAXIMUM_MESSAGE_LENGTH),
      // With a client-generated id, a retry after a lost response returns the stored reply.
      messageId: idField.nullable(),
    }),
    response: declareResponse<ChatResponse>(),
    timeoutMs: AI_ENDPOINT_TIMEOUT_MS,
  },
  listChatMessages: {
    ...chatMessagesEndpoint,
    method: 'GET',
    query: object({ afterId: idField.nullable() }),
    response: declareResponse<ChatMessagePage>(),
  },
  deleteChatMessages: { ...chatMessagesEndpoint, method: 'DELETE' },
  getAiUsage: {
    method: 'GET',
    path: '/v1/children/:childId/ai-usage',
    access: 'user',
    params: childParamsSchema,
    response: declareResponse<AiUsage>(),
  },
  reportAiOutput: {
    method: 'POST',
    path: '/v1/children/:childId/ai-reports',
    access: 'user',
    params: childParamsSchema,
    body: aiReportSchema,
    maximumBodyBytes: 160 * KILOBYTE,
  },
} satisfies Record<string, Endpoint>;
