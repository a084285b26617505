import type { SessionListener } from '../../session/session.ts';

export const purchaseListener: SessionListener = { reconcile: () => Promise.resolve() };
