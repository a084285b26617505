import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './notice.tsx';
import { useAction, type Action } from './use-action.ts';
import { getErrorMessage } from '../api/error-messages.ts';

export interface SubmitAction<Args extends unknown[] = []> extends Action<Args> {
  errorNotice: ReactElement | null;
}

/** Like `useAction`, for a form or a sheet: the failure stays on screen as `errorNotice`. */
export function useSubmitAction<Args extends unknown[] = []>(
  performAction: (...args: Args) => Promise<unknown>,
  describeError: (error: unknown) => string = getErrorMessage,
): SubmitAction<Args> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const action = useAction(
    (...args: Args) => {
      setErrorMessage(null);
      return performAction(...args);
    },
    (error) => {
      const message = describeError(error);
      setErrorMessage(message);
      // iOS has no live regions, so VoiceOver would not read the notice.
      AccessibilityInfo.announceForAccessibility(message);
    },
  );

  const errorNotice = errorMessage ? (
    <Notice tone="caution" icon="alert-circle-outline" message={errorMessage} />
  ) : null;
  return { ...action, errorNotice };
}
