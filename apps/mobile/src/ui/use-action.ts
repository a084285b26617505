import { useRef, useState } from 'react';

import { showToast } from './toast.tsx';
import { getErrorMessage } from '../api/error-messages.ts';
import { reportUnexpectedError } from '../api/request-error.ts';
import { useServices } from '../services/services.ts';

export interface Action<Args extends unknown[] = []> {
  /** Ignored while the previous call is running, so that a double tap acts once. */
  run: (...args: Args) => void;
  isRunning: boolean;
}

function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

/** Wraps what a tap does. A failure shows as a toast, unless `onError` handles it. */
export function useAction<Args extends unknown[] = []>(
  performAction: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Args> {
  const { errorReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two taps in one frame through.
  const isRunningRef = useRef(false);

  async function runOnce(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await performAction(...args);
    } catch (error) {
      reportUnexpectedError(errorReporter, error);
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(...args), isRunning };
}
