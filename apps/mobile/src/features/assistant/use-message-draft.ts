import type { ChatMessage } from '@care/domain/assistant/chat-message';
import { useState } from 'react';

import { getMessageDraftKey, type MessageDraft } from './queries.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { saveDraft } from '../../session/drafts.ts';
import { useSession } from '../../session/session-context.ts';

/** Stores each change. The draft stays until it appears in `messages`, so no failure loses it. */
export function useMessageDraft(
  initialDraft: MessageDraft | null,
  messages: ChatMessage[],
): { draft: MessageDraft | null; setText: (text: string) => void } {
  const { database, services } = useSession();
  const { id: childId } = useSelectedChild();
  const [draft, setDraft] = useState(initialDraft);
  if (messages.some(({ id }) => id === draft?.messageId)) setDraft(null);

  function setText(text: string): void {
    const changedDraft = { messageId: services.generateId(), text };
    setDraft(changedDraft);
    saveDraft(database, getMessageDraftKey(childId), changedDraft).catch((error: unknown) =>
      services.errorReporter.reportError(error),
    );
  }

  return { draft, setText };
}
