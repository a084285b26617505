import type { SessionListener } from '../../session/session.ts';

export const interactionListener: SessionListener = { reconcile: () => Promise.resolve() };
