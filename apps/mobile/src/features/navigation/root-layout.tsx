import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useAuthState, useSessionManager } from '../../session/session-context.ts';
import { Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { UiProvider } from '../../ui/ui-provider.tsx';
import { AppErrorScreen } from '../emergency/app-error-screen.tsx';

function RootStack(): ReactElement {
  const { session, eligibility } = useAuthState();
  const signedOutRouteName = eligibility ? 'sign-in' : 'welcome';
  const entryRouteName = session ? '(app)' : signedOutRouteName;

  // Routes that are not listed here, such as the terms, are open in every state.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {['(app)', 'sign-in', 'welcome'].map((name) => (
        <Stack.Protected key={name} guard={name === entryRouteName} redirectTo={entryRouteName}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  const sessionManager = useSessionManager();
  const { status } = useAuthState();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return (
    <UiProvider>
      {status === 'loading' && (
        <Screen navigation="none">
          <LoadingState />
        </Screen>
      )}
      {status === 'failed' && <AppErrorScreen onRetry={() => sessionManager.restoreSession()} />}
      {status === 'ready' && <RootStack />}
    </UiProvider>
  );
}
