import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../services/services.ts';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { ErrorState } from '../../ui/states.tsx';
import { UiProvider } from '../../ui/ui-provider.tsx';

/** Replaces RootLayout when a screen throws. The session, and so sync and reminders, keeps running. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    errorReporter.reportError(error);
  }, [error, errorReporter]);

  return (
    <UiProvider>
      <Screen navigation="none">
        <ScrollContent>
          <ErrorState
            message="Everything you saved is safe. In an emergency, call 911."
            onRetry={retry}
          />
        </ScrollContent>
      </Screen>
    </UiProvider>
  );
}
