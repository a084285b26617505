import type { SessionListener } from '../../session/session.ts';

export const assistantListener: SessionListener = { reconcile: () => Promise.resolve() };
