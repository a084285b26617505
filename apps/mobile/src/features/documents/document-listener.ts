import type { SessionListener } from '../../session/session.ts';

export const documentListener: SessionListener = { reconcile: () => Promise.resolve() };
