import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../services/services.ts';
import { UiProvider } from '../../ui/ui-provider.tsx';
import { AppErrorScreen } from '../emergency/app-error-screen.tsx';

/** Replaces RootLayout when a screen throws. The session, and so sync and reminders, keeps running. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    errorReporter.reportError(error);
  }, [error, errorReporter]);

  return (
    <UiProvider>
      <AppErrorScreen message="Everything you saved is safe." onRetry={retry} />
    </UiProvider>
  );
}
