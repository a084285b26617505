import { Redirect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SelectedChildContext, useAccountState } from '../../session/account-context.ts';
import { useSession, useSyncStatus } from '../../session/session-context.ts';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { VpnBlockedScreen } from '../auth/vpn-blocked-screen.tsx';

const TABS_ROUTE_NAME = '(child)/(tabs)';
const ROUTE_NAMES_OPEN_OVER_VPN = ['help'];

interface Props {
  routeName: string;
  children: ReactNode;
}

/**
 * The tabs follow the child switcher. Every other screen keeps the child that it opened with, so an
 * open editor never saves to another child.
 */
function ChildGate({ routeName, children }: Props): ReactElement {
  const accountState = useAccountState();
  const [initialChildId] = useState(accountState.selectedChildId);
  const childId = routeName === TABS_ROUTE_NAME ? accountState.selectedChildId : initialChildId;
  const child = accountState.children.find(({ id }) => id === childId);

  if (child)
    return (
      <SelectedChildContext key={child.id} value={child}>
        {children}
      </SelectedChildContext>
    );
  if (routeName === TABS_ROUTE_NAME) return <Redirect href="/get-started" />;
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          title="Access removed"
          message="This record is no longer on your phone."
        />
      </ScrollContent>
    </Screen>
  );
}

export function RouteGate({ routeName, children }: Props): ReactElement {
  const { syncEngine } = useSession();
  const isBlocked =
    useSyncStatus('regionBlockReason') === 'vpn' && !ROUTE_NAMES_OPEN_OVER_VPN.includes(routeName);

  return (
    <>
      {isBlocked && <VpnBlockedScreen helpRoute="/help" onRetry={() => syncEngine.requestSync()} />}
      {/* A blocked screen stays mounted, so that it keeps what was typed. */}
      <View style={{ flex: 1, display: isBlocked ? 'none' : 'flex' }}>
        {routeName.startsWith('(child)/') ? (
          <ChildGate routeName={routeName}>{children}</ChildGate>
        ) : (
          children
        )}
      </View>
    </>
  );
}
