import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { VPN_MESSAGE } from '../../api/error-messages.ts';
import { Button } from '../../ui/button.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useAction } from '../../ui/use-action.ts';

interface Props {
  helpRoute: '/help' | '/emergency-numbers';
  onRetry: () => Promise<void> | void;
  /** Further buttons. */
  children?: ReactNode;
}

export function VpnBlockedScreen({ helpRoute, onRetry, children }: Props): ReactElement {
  const retryAction = useAction(async () => onRetry());

  return (
    <Screen navigation="none">
      <ScrollContent>
        <EmptyState
          icon="shield-off-outline"
          title={VPN_MESSAGE}
          message="Child Care Companion can't be used over a VPN. Nothing you entered is lost."
        >
          <Button
            variant="filled"
            label="Retry"
            isLoading={retryAction.isRunning}
            onPress={retryAction.run}
          />
          <Button
            variant="destructive"
            icon="lifebuoy"
            label="Get help"
            onPress={() => router.navigate(helpRoute)}
          />
          {children}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
