import { createAnswerExchange } from '@care/domain/assistant/answer-exchange';
import type { ChatExchange, MessageContext } from '@care/domain/assistant/chat-message';
import { createEmergencyExchange } from '@care/domain/assistant/emergency-exchange';

import { chatPrompt } from './chat-prompt.ts';
import {
  findChatExchange,
  insertChatExchange,
  listReplayedMessages,
  type ChatKey,
} from './chat-queries.ts';
import { buildExcerpt } from './excerpt/build-excerpt.ts';
import { runAiTask } from './run-ai-task.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireAccess } from '../../http/require-access.ts';
import type { UserScope } from '../../http/user-scope.ts';
import { lockAccount } from '../account/queries.ts';
import { getChild } from '../children/queries.ts';
import { loadMedicationRecords } from '../medications/queries.ts';

/** Answers a retry or an emergency, neither of which needs consent or quota. Otherwise returns null. */
async function replyWithoutAi(
  transaction: Transaction,
  chatKey: ChatKey,
  message: MessageContext,
): Promise<ChatExchange | null> {
  await requireAccess(transaction, { childId: chatKey.childId, area: 'assistant', level: 'use' });

  await lockAccount(transaction, chatKey.userId);
  const storedExchange = await findChatExchange(transaction, chatKey, message.messageId);
  if (storedExchange) return storedExchange;

  const child = await getChild(transaction, chatKey.childId, message.now);
  const emergencyExchange = createEmergencyExchange(child, message);
  return emergencyExchange && insertChatExchange(transaction, chatKey, emergencyExchange);
}

export async function replyToMessage(
  context: ServerContext,
  userScope: UserScope,
  childId: string,
  message: MessageContext,
): Promise<ChatExchange> {
  const chatKey = { childId, userId: userScope.userId };
  const exchange = await userScope.runTransaction((transaction) =>
    replyWithoutAi(transaction, chatKey, message),
  );
  if (exchange) return exchange;

  return runAiTask(context, userScope, {
    childId,
    prompt: chatPrompt,
    loadInput: async (transaction, child) => ({
      excerpt: await buildExcerpt(transaction, { child, now: message.now, question: message.text }),
      messages: [
        ...(await listReplayedMessages(transaction, chatKey, message.now)),
        { role: 'user' as const, content: message.text },
      ],
    }),
    findStoredResult: (transaction) => findChatExchange(transaction, chatKey, message.messageId),
    handleOutput: async (transaction, { child, input, output }) => {
      const medicationRecords = await loadMedicationRecords(transaction, child);
      const sources = { child, medicationRecords, citations: input.excerpt.citations };
      return insertChatExchange(
        transaction,
        chatKey,
        createAnswerExchange(output, sources, message),
      );
    },
  });
}
