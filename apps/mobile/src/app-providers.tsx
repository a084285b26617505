import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ServicesContext } from './services/services.ts';
import { createQueryClient } from './session/query-client.ts';
import { SessionManagerContext } from './session/session-context.ts';
import type { SessionManager } from './session/session-manager.ts';

interface Props {
  sessionManager: SessionManager;
  children: ReactNode;
}

export function AppProviders({ sessionManager, children }: Props): ReactElement {
  // Serves the signed-out screens. Each session has its own client, which ends with it.
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={sessionManager.services}>
      <SessionManagerContext value={sessionManager}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}
