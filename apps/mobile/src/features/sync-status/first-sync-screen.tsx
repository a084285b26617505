import type { ReactElement } from 'react';

import { errorMessages } from '../../api/error-messages.ts';
import { useSession, useSyncStatus } from '../../session/session-context.ts';
import { LoadingState } from '../../ui/states.tsx';
import { SignOutButton } from '../account/sign-out-button.tsx';
import { VpnBlockedScreen } from '../auth/vpn-blocked-screen.tsx';
import { AppErrorScreen } from '../emergency/app-error-screen.tsx';

/** Shown after the first sign-in on a device, until the list of children has arrived. */
export function FirstSyncScreen(): ReactElement {
  const { syncEngine } = useSession();
  const hasFailed = useSyncStatus('hasFailed');
  const regionBlockReason = useSyncStatus('regionBlockReason');
  const retrySync = (): Promise<void> => syncEngine.requestSync();

  if (regionBlockReason === 'vpn')
    return <VpnBlockedScreen helpRoute="/emergency-numbers" onRetry={retrySync} />;
  if (!hasFailed) return <LoadingState />;
  return (
    <AppErrorScreen
      message={errorMessages[regionBlockReason ? 'REGION_BLOCKED' : 'UNREACHABLE']}
      onRetry={retrySync}
    >
      <SignOutButton />
    </AppErrorScreen>
  );
}
