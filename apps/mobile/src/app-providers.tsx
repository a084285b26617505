import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from './services/services.ts';
import { createQueryClient } from './session/query-client.ts';
import { SessionManagerContext } from './session/session-context.ts';
import type { SessionManager } from './session/session-manager.ts';

interface Props {
  sessionManager: SessionManager;
  children: ReactNode;
}

/** Lets a query with `refetchOnWindowFocus` reload when the app returns to the foreground. */
function subscribeToAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => subscription.remove();
}

export function AppProviders({ sessionManager, children }: Props): ReactElement {
  // Serves the signed-out screens. Each session has its own client, which ends with it.
  const [queryClient] = useState(createQueryClient);
  useEffect(subscribeToAppFocus, []);

  return (
    <ServicesContext value={sessionManager.services}>
      <SessionManagerContext value={sessionManager}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}
