import type { SessionListener } from '../../session/session.ts';

export const briefListener: SessionListener = { reconcile: () => Promise.resolve() };
