import {
  createChatExchange,
  type ChatExchange,
  type MessageContext,
  type Reply,
} from './chat-message.ts';
import { createVerbatimNote } from './note-proposal.ts';
import type { Child } from '../children/child.ts';
import { detectEmergency } from '../emergency/detect-emergency.ts';
import type { Emergency } from '../emergency/emergency.ts';
import { canAccess } from '../memberships/rights.ts';

export type ChatChild = Pick<Child, 'timeZone' | 'rights' | 'archived'>;

/** Returns the fixed reply, with the user's text as a note proposal. */
export function createEmergencyReply(
  emergency: Emergency,
  child: ChatChild,
  message: MessageContext,
): Reply {
  const note = createVerbatimNote(message.text, child.timeZone, message.now);
  return {
    content: emergency.reply,
    emergencyServices: emergency.services,
    noteProposals: canAccess(child, 'notes', 'edit') ? [{ ...note, id: message.generateId() }] : [],
  };
}

/** Returns null unless `detectEmergency` matches the message. */
export function createEmergencyExchange(
  child: ChatChild,
  message: MessageContext,
): ChatExchange | null {
  const emergency = detectEmergency(message.text);
  if (!emergency) return null;
  return createChatExchange(message, createEmergencyReply(emergency, child, message));
}
