import { endpoints } from '@care/domain/api/endpoints';
import { createEmergencyExchange } from '@care/domain/assistant/emergency-exchange';
import type { Child } from '@care/domain/children/child';

import {
  deleteChat,
  getLastPulledMessageId,
  storeChatExchange,
  storeChatMessagePage,
  type MessageDraft,
} from './queries.ts';
import type { Session } from '../../session/session.ts';

/** Answers an emergency on the device, without any network call. */
export async function sendChatMessage(
  { api, database, clock, services, invalidateTables }: Session,
  child: Child,
  draft: MessageDraft,
): Promise<void> {
  const body = { messageId: draft.messageId, text: draft.text.trim() };
  const emergencyExchange = createEmergencyExchange(child, {
    ...body,
    now: clock.getTime(),
    generateId: services.generateId,
  });
  const exchange =
    emergencyExchange ??
    (await api.sendRequest(endpoints.sendChatMessage, { params: { childId: child.id }, body }));

  await storeChatExchange(database, child, exchange, { isLocal: emergencyExchange !== null });
  await invalidateTables(['chatMessages']);
}

/** Fetches what the user sent from other devices, and any reply whose response was lost. */
export async function pullChatMessages(session: Session, child: Child): Promise<void> {
  const { api, database, invalidateTables } = session;
  const afterId = await getLastPulledMessageId(database, child.id);
  const page = await api.sendRequest(endpoints.listChatMessages, {
    params: { childId: child.id },
    query: { afterId },
  });

  await storeChatMessagePage(database, child, page, afterId);
  await (page.hasMore ? pullChatMessages(session, child) : invalidateTables(['chatMessages']));
}

export async function clearChat(
  { api, database, invalidateTables }: Session,
  childId: string,
): Promise<void> {
  await api.sendRequest(endpoints.deleteChatMessages, { params: { childId } });
  await deleteChat(database, childId);
  await invalidateTables(['chatMessages']);
}
