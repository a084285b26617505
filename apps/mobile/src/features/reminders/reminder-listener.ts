import type { SessionListener } from '../../session/session.ts';

export const reminderListener: SessionListener = { reconcile: () => Promise.resolve() };
