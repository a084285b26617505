import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from './app-providers.tsx';
import { routes } from './routes.ts';
import type { Services } from './services/services.ts';
import { SessionManager } from './session/session-manager.ts';
import { sessionListeners } from './session-listeners.ts';

/** The session starts outside React, because a background task runs without mounting the app. */
export function createApp(services: Services): ComponentType {
  const sessionManager = new SessionManager(services, sessionListeners);
  void sessionManager.restoreSession();

  return function App(): ReactElement {
    return (
      <AppProviders sessionManager={sessionManager}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
