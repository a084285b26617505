import type { EmergencyService } from '../emergency/emergency-numbers.ts';
import type { DoseLog } from '../medications/dose-log.ts';
import { MAXIMUM_NOTE_LENGTH } from '../notes/care-note.ts';
import type { PushedRecord } from '../sync/collections.ts';

/** Any message can be saved as a note. */
export const MAXIMUM_MESSAGE_LENGTH = MAXIMUM_NOTE_LENGTH;

/** A proposal's `id` becomes the id of its record, so saving it twice writes one record. */
export type NoteProposal = Omit<PushedRecord<'notes'>, 'updatedAt' | 'deletedAt'>;

export interface DoseProposal extends Pick<
  DoseLog,
  'id' | 'medicationId' | 'scheduledDate' | 'scheduledTime' | 'status'
> {
  medicationName: string;
  /** When the dose was given or skipped. */
  occurredAt: string;
}

export interface Citation {
  collection: 'notes' | 'medications' | 'events';
  recordId: string;
  label: string;
}

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  content: string;
  /** The id of the user's message that an assistant message answers. */
  replyToId: string | null;
  /** True for a reply that followed an AI call. */
  isAiGenerated: boolean;
  /** The services to offer a call button for. Empty unless this replies to an emergency. */
  emergencyServices: EmergencyService[];
  noteProposals: NoteProposal[];
  doseProposals: DoseProposal[];
  citations: Citation[];
  createdAt: string;
}

export interface ChatExchange {
  userMessage: ChatMessage;
  assistantMessage: ChatMessage;
}

/** The user's message, and what is needed to turn a reply to it into records. */
export interface MessageContext {
  messageId: string;
  text: string;
  now: Date;
  generateId: () => string;
}

export type Reply = Pick<ChatMessage, 'content'> &
  Partial<Omit<ChatMessage, 'id' | 'role' | 'replyToId' | 'createdAt'>>;

export function createChatExchange(
  { messageId, text, now, generateId }: MessageContext,
  reply: Reply,
): ChatExchange {
  const defaults = {
    isAiGenerated: false,
    emergencyServices: [],
    noteProposals: [],
    doseProposals: [],
    citations: [],
    createdAt: now.toISOString(),
  };
  return {
    userMessage: { ...defaults, id: messageId, role: 'user', replyToId: null, content: text },
    assistantMessage: {
      ...defaults,
      id: generateId(),
      role: 'assistant',
      replyToId: messageId,
      ...reply,
    },
  };
}
