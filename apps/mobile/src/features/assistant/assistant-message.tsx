import type { ChatMessage, Citation } from '@care/domain/assistant/chat-message';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AiFooter } from './ai-footer.tsx';
import { DoseProposalCard } from './dose-proposal-card.tsx';
import { EmergencyReply } from './emergency-reply.tsx';
import { NoteProposalCard } from './note-proposal-card.tsx';
import { Chip } from '../../ui/chip.tsx';
import type { IconName } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

const citationTargets: Record<Citation['collection'], { icon: IconName; hrefPrefix: string }> = {
  notes: { icon: 'notebook-outline', hrefPrefix: '/note?noteId=' },
  medications: { icon: 'pill', hrefPrefix: '/medication?medicationId=' },
  events: { icon: 'calendar-blank-outline', hrefPrefix: '/event?eventId=' },
};

function CitationChip({ collection, recordId, label }: Citation): ReactElement {
  const { icon, hrefPrefix } = citationTargets[collection];
  return (
    <Chip
      role="button"
      icon={icon}
      label={label}
      accessibilityLabel={`Source: ${label}`}
      onPress={() => router.navigate(hrefPrefix + recordId)}
    />
  );
}

export function AssistantMessage({ message }: { message: ChatMessage }): ReactElement {
  const { content, emergencyServices, citations, noteProposals, doseProposals } = message;

  return (
    <Column>
      {emergencyServices.length > 0 ? (
        <EmergencyReply text={content} services={emergencyServices} />
      ) : (
        <Text selectable>{content}</Text>
      )}
      {citations.length > 0 && (
        <Row isWrapping>
          {citations.map((citation) => (
            <CitationChip key={citation.recordId} {...citation} />
          ))}
        </Row>
      )}
      {doseProposals.map((proposal) => (
        <DoseProposalCard key={proposal.id} proposal={proposal} />
      ))}
      {noteProposals.map((proposal) => (
        <NoteProposalCard key={proposal.id} messageId={message.id} proposal={proposal} />
      ))}
      {message.isAiGenerated && (
        <AiFooter
          outputKind="chat"
          content={[content, ...noteProposals.map(({ text }) => text)].join('\n\n')}
        />
      )}
    </Column>
  );
}
