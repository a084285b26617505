import type { ChatExchange, ChatMessage } from '@care/domain/assistant/chat-message';
import type { ChatMessagePage } from '@care/domain/assistant/endpoints';
import { addMilliseconds, HOUR_MS } from '@care/domain/time/durations';
import type { SelectQueryBuilder } from 'kysely';

import type { AiMessage } from './ai-client.ts';
import type { Tables } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';

const PAGE_SIZE = 200;
/** Even, so that the replayed history starts with a user message. */
const REPLAYED_MESSAGE_COUNT = 10;
/** Replayed messages carry no time, so yesterday's "gave melatonin" would read as today's. */
const MAXIMUM_REPLAY_AGE_MS = 2 * HOUR_MS;

/** One user's chat about one child. */
export interface ChatKey {
  childId: string;
  userId: string;
}

function selectMessages(
  transaction: Transaction,
  { childId, userId }: ChatKey,
): SelectQueryBuilder<Tables, 'chatMessages', ChatMessage> {
  return transaction
    .selectFrom('chatMessages')
    .select(['id', 'role', 'content', 'replyToId', 'isAiGenerated', 'createdAt'])
    .select(['emergencyServices', 'noteProposals', 'doseProposals', 'citations'])
    .where('childId', '=', childId)
    .where('userId', '=', userId);
}

export async function listChatMessages(
  transaction: Transaction,
  chatKey: ChatKey,
  afterId: string | null,
): Promise<ChatMessagePage> {
  const cursorMessage = await selectMessages(transaction, chatKey)
    .select('sequence')
    .where('id', '=', afterId)
    .executeTakeFirst();
  const messages = await selectMessages(transaction, chatKey)
    .where('sequence', '>', cursorMessage?.sequence ?? 0)
    .orderBy('sequence')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    messages: messages.slice(0, PAGE_SIZE),
    isFirstPage: !cursorMessage,
    hasMore: messages.length > PAGE_SIZE,
  };
}

/** Omits emergency exchanges: the user may have written them without consenting to AI. */
export async function listReplayedMessages(
  transaction: Transaction,
  chatKey: ChatKey,
  now: Date,
): Promise<AiMessage[]> {
  const messages = await selectMessages(transaction, chatKey)
    .where('createdAt', '>', addMilliseconds(now, -MAXIMUM_REPLAY_AGE_MS).toISOString())
    .orderBy('sequence', 'desc')
    .limit(REPLAYED_MESSAGE_COUNT)
    .execute();
  const emergencyMessageIds = messages
    .filter(({ emergencyServices }) => emergencyServices.length > 0)
    .flatMap(({ id, replyToId }) => [id, replyToId]);
  return messages.filter(({ id }) => !emergencyMessageIds.includes(id)).reverse();
}

/** Finds the exchange that `messageId` belongs to, as its user message or its reply. */
export async function findChatExchange(
  transaction: Transaction,
  chatKey: ChatKey,
  messageId: string,
): Promise<ChatExchange | null> {
  const assistantMessage = await selectMessages(transaction, chatKey)
    .where('role', '=', 'assistant')
    .where((expression) => expression.or({ id: messageId, replyToId: messageId }))
    .executeTakeFirst();
  if (!assistantMessage) return null;

  const userMessage = await selectMessages(transaction, chatKey)
    .where('id', '=', assistantMessage.replyToId)
    .executeTakeFirst();
  return userMessage ? { userMessage, assistantMessage } : null;
}

/** The caller holds `lockAccount`, so that the user's exchanges commit in `sequence` order. */
export async function insertChatExchange(
  transaction: Transaction,
  chatKey: ChatKey,
  exchange: ChatExchange,
): Promise<ChatExchange> {
  const rows = [exchange.userMessage, exchange.assistantMessage].map((message) => ({
    ...message,
    ...chatKey,
    emergencyServices: JSON.stringify(message.emergencyServices),
    noteProposals: JSON.stringify(message.noteProposals),
    doseProposals: JSON.stringify(message.doseProposals),
    citations: JSON.stringify(message.citations),
  }));
  await transaction.insertInto('chatMessages').values(rows).execute();
  return exchange;
}

export async function deleteChatMessages(
  transaction: Transaction,
  { childId, userId }: ChatKey,
): Promise<void> {
  await transaction
    .deleteFrom('chatMessages')
    .where('childId', '=', childId)
    .where('userId', '=', userId)
    .execute();
}
