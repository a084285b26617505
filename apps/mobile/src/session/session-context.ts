import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AuthState, SessionManager } from './session-manager.ts';
import type { Session } from './session.ts';
import { useRequiredContext } from '../services/use-required-context.ts';
import type { SyncStatus } from '../sync/sync-engine.ts';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useAuthState(): AuthState {
  return useStore(useSessionManager().state);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  return useStore(useSession().syncEngine.status, (status) => status[key]);
}
