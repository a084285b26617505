import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { RouteGate } from './route-gate.tsx';
import { AccountContext, loadAccountState } from '../../session/account-context.ts';
import { SessionContext, useAuthState, useSession } from '../../session/session-context.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { LoadingState } from '../../ui/states.tsx';
import { AppLockGate } from '../app-lock/app-lock-gate.tsx';
import { AppErrorScreen } from '../emergency/app-error-screen.tsx';
import { useNotificationTaps } from '../notifications/use-notification-taps.ts';
import { FirstSyncScreen } from '../sync-status/first-sync-screen.tsx';

function AccountStack(): ReactElement {
  useNotificationTaps();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.endsWith('-editor') && { presentation: 'fullScreenModal' }),
      })}
      screenLayout={({ route, children }) => (
        <RouteGate routeName={route.name}>{children}</RouteGate>
      )}
    />
  );
}

function AccountLoader(): ReactElement {
  const { syncEngine } = useSession();
  const accountQuery = useLocalQuery({
    key: ['accountState'],
    tables: ['settings', 'children'],
    runQuery: loadAccountState,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') void syncEngine.requestSync();
    });
    return () => subscription.remove();
  }, [syncEngine]);

  if (accountQuery.isPending) return <LoadingState />;
  if (accountQuery.isError) return <AppErrorScreen onRetry={accountQuery.refetch} />;
  if (!accountQuery.data) return <FirstSyncScreen />;

  return (
    <AccountContext value={accountQuery.data}>
      <AccountStack />
    </AccountContext>
  );
}

export function SessionLayout(): ReactElement | null {
  const { session } = useAuthState();
  if (!session) return null;

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <AppLockGate>
          <AccountLoader />
        </AppLockGate>
      </QueryClientProvider>
    </SessionContext>
  );
}
