import { assistantListener } from './features/assistant/assistant-listener.ts';
import { avatarListener } from './features/avatars/avatar-listener.ts';
import { briefListener } from './features/briefs/brief-listener.ts';
import { calendarListener } from './features/calendar/calendar-listener.ts';
import { documentListener } from './features/documents/document-listener.ts';
import { interactionListener } from './features/interactions/interaction-listener.ts';
import { pushTokenListener } from './features/notifications/push-token-listener.ts';
import { purchaseListener } from './features/plans/purchase-listener.ts';
import { reminderListener } from './features/reminders/reminder-listener.ts';
import { backgroundSyncListener } from './session/background-sync-listener.ts';
import type { SessionListener } from './session/session.ts';

export const sessionListeners: SessionListener[] = [
  backgroundSyncListener,
  assistantListener,
  avatarListener,
  briefListener,
  calendarListener,
  documentListener,
  interactionListener,
  pushTokenListener,
  purchaseListener,
  reminderListener,
];
