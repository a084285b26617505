import type { ChatExchange, ChatMessage, NoteProposal } from '@care/domain/assistant/chat-message';
import type { ChatMessagePage } from '@care/domain/assistant/endpoints';
import type { Child } from '@care/domain/children/child';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { deleteDraft, loadDraft, type DraftKey } from '../../session/drafts.ts';

/** `messageId` changes with `text`, so sending the same draft again is a retry. */
export interface MessageDraft {
  messageId: string;
  text: string;
}

export function getMessageDraftKey(childId: string): DraftKey {
  return { childId, key: 'chatMessage' };
}

/** Lists the newest `limit` messages, oldest first. */
export async function listChatMessages(
  database: Database,
  childId: string,
  limit: number,
): Promise<ChatMessage[]> {
  const rows = await database
    .selectFrom('chatMessages')
    .select('record')
    .where('childId', '=', childId)
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();
  return rows.reverse().map(({ record }) => JSON.parse(record) as ChatMessage);
}

export async function findNoteProposal(
  database: Database,
  { childId, messageId, proposalId }: Record<'childId' | 'messageId' | 'proposalId', string>,
): Promise<NoteProposal | null> {
  const row = await database
    .selectFrom('chatMessages')
    .select('record')
    .where('childId', '=', childId)
    .where('id', '=', messageId)
    .executeTakeFirst();
  const message = row && (JSON.parse(row.record) as ChatMessage);
  return message?.noteProposals.find(({ id }) => id === proposalId) ?? null;
}

export async function getLastPulledMessageId(
  database: Database,
  childId: string,
): Promise<string | null> {
  const chat = await database
    .selectFrom('chats')
    .select('lastPulledMessageId')
    .where('childId', '=', childId)
    .executeTakeFirst();
  return chat?.lastPulledMessageId ?? null;
}

/** Also deletes the draft, if it is one of `messages`. */
async function insertMessages(
  transaction: Database,
  { id: childId, rights }: Child,
  messages: ChatMessage[],
  { isLocal }: { isLocal: boolean },
): Promise<void> {
  await transaction
    .insertInto('chats')
    .orIgnore()
    .values({ childId, rights: JSON.stringify(rights) })
    .execute();
  if (messages.length === 0) return;

  const rows = messages.map((message) => ({
    childId,
    id: message.id,
    createdAt: message.createdAt,
    isLocal: Number(isLocal),
    record: JSON.stringify(message),
  }));
  await transaction.insertInto('chatMessages').orIgnore().values(rows).execute();

  const draftKey = getMessageDraftKey(childId);
  const draft = await loadDraft<MessageDraft>(transaction, draftKey);
  if (messages.some(({ id }) => id === draft?.messageId)) await deleteDraft(transaction, draftKey);
}

export function storeChatExchange(
  database: Database,
  child: Child,
  { userMessage, assistantMessage }: ChatExchange,
  options: { isLocal: boolean },
): Promise<void> {
  return database
    .transaction()
    .execute((transaction) =>
      insertMessages(transaction, child, [userMessage, assistantMessage], options),
    );
}

export function storeChatMessagePage(
  database: Database,
  child: Child,
  { messages, isFirstPage }: ChatMessagePage,
  afterId: string | null,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const wasDeletedOnServer = isFirstPage && afterId !== null;
    if (wasDeletedOnServer) {
      await transaction
        .deleteFrom('chatMessages')
        .where('childId', '=', child.id)
        .where('isLocal', '=', 0)
        .execute();
    }

    await insertMessages(transaction, child, messages, { isLocal: false });
    await transaction
      .updateTable('chats')
      .set({ lastPulledMessageId: messages.at(-1)?.id ?? (isFirstPage ? null : afterId) })
      .where('childId', '=', child.id)
      .execute();
  });
}

/** Also deletes the chat's messages and discarded proposals. */
export async function deleteChat(database: Database, childId: string): Promise<void> {
  await database.deleteFrom('chats').where('childId', '=', childId).execute();
}
