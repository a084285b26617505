import type { SessionListener } from '../../session/session.ts';

export const pushTokenListener: SessionListener = { reconcile: () => Promise.resolve() };
