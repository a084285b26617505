import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useAuthState, useSessionManager } from '../../session/session-context.ts';
import { Screen } from '../../ui/screen.tsx';
import { ErrorState, LoadingState } from '../../ui/states.tsx';
import { UiProvider } from '../../ui/ui-provider.tsx';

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
      {status === 'ready' ? (
        <RootStack />
      ) : (
        <Screen navigation="none">
          {status === 'failed' ? (
            <ErrorState onRetry={() => sessionManager.restoreSession()} />
          ) : (
            <LoadingState />
          )}
        </Screen>
      )}
    </UiProvider>
  );
}
