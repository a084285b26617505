import { useState, type ReactElement, type ReactNode } from 'react';

import { VpnBlockedScreen } from './vpn-blocked-screen.tsx';
import { errorMessages, getErrorMessage } from '../../api/error-messages.ts';
import { hasErrorCode, type RequestError } from '../../api/request-error.ts';
import { Button } from '../../ui/button.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useSubmitAction, type SubmitAction } from '../../ui/use-submit-action.tsx';

interface SignInAction extends SubmitAction {
  /** Replaces the whole screen when it is not null. */
  blockingScreen: ReactElement | null;
}

function describeSignInError(error: unknown): string {
  const isUnreachable = hasErrorCode(
    error,
    'UNREACHABLE',
    'TIMEOUT',
    'SERVICE_UNAVAILABLE',
    'INTERNAL_ERROR',
  );
  return isUnreachable ? "Can't sign in right now, retry" : getErrorMessage(error);
}

function NotAvailableScreen({
  onBack,
  children,
}: {
  onBack: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen navigation="none">
      <ScrollContent>
        <EmptyState
          icon="map-marker-off-outline"
          title={errorMessages.NOT_ELIGIBLE}
          message="For now, Child Care Companion is for adults aged 18 or over who live in Ontario and are in Canada."
        >
          <Button label="Go back" onPress={onBack} />
          {children}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/**
 * Wraps a request made before sign-in, with the handling of its eligibility and region errors.
 * With `onSelectReviewer`, a region error also offers the store reviewers' sign-in.
 */
export function useSignInAction(
  performAction: () => Promise<void>,
  onSelectReviewer?: () => void,
): SignInAction {
  const [blockingError, setBlockingError] = useState<RequestError | null>(null);

  const action = useSubmitAction(async () => {
    try {
      await performAction();
      setBlockingError(null);
    } catch (error) {
      const isBlocking = hasErrorCode(error, 'NOT_ELIGIBLE', 'REGION_BLOCKED');
      setBlockingError(isBlocking ? error : null);
      if (!isBlocking) throw error;
    }
  }, describeSignInError);

  const reviewerButton = onSelectReviewer && blockingError?.errorCode === 'REGION_BLOCKED' && (
    <Button
      variant="text"
      label="App store reviewer"
      onPress={() => {
        setBlockingError(null);
        onSelectReviewer();
      }}
    />
  );

  if (blockingError?.reason === 'vpn') {
    return {
      ...action,
      blockingScreen: (
        <VpnBlockedScreen helpRoute="/emergency-numbers" onRetry={action.run}>
          {reviewerButton}
        </VpnBlockedScreen>
      ),
    };
  }
  return {
    ...action,
    blockingScreen: blockingError && (
      <NotAvailableScreen onBack={() => setBlockingError(null)}>
        {reviewerButton}
      </NotAvailableScreen>
    ),
  };
}
