import type { ReactElement } from 'react';

import { AiConsentSheet } from './ai-consent-sheet.tsx';
import { Chat } from './chat.tsx';
import { getMessageDraftKey, type MessageDraft } from './queries.ts';
import { useAiAvailability } from './use-ai-availability.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useInitialDraft } from '../../session/use-initial-draft.ts';
import { closeScreen } from '../../ui/close-screen.ts';
import { NoAccessScreen } from '../../ui/no-access-screen.tsx';
import { QueryScreen } from '../../ui/query-screen.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';

function ChatLoader(): ReactElement {
  const { id: childId } = useSelectedChild();
  const draftQuery = useInitialDraft<MessageDraft>(getMessageDraftKey(childId));

  return <QueryScreen query={draftQuery}>{(draft) => <Chat initialDraft={draft} />}</QueryScreen>;
}

export function AssistantScreen(): ReactElement {
  const availability = useAiAvailability();
  if (availability === 'noRight') return <NoAccessScreen />;
  if (availability === 'available') return <ChatLoader />;

  return (
    <Screen title="Assistant">
      {availability === 'needsConsent' ? (
        <AiConsentSheet onDismiss={closeScreen} />
      ) : (
        <EmptyState
          icon="creation-outline"
          title="The assistant is off for this record"
          message="The record's owner can allow AI features in their Settings."
        />
      )}
    </Screen>
  );
}
