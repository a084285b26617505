import type { SessionListener } from '../../session/session.ts';

export const calendarListener: SessionListener = { reconcile: () => Promise.resolve() };
