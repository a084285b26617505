import { MINUTE_MS } from '@care/domain/time/durations';
import type { AppStateStatus } from 'react-native';

/** On Android, the camera, a file picker and the share sheet all put the app in the background. */
export const LOCK_TIMEOUT_MS = MINUTE_MS;

export type LockState =
  | { status: 'unlocked' | 'locked' }
  /** The app is not in the foreground. Its content is hidden from the app switcher. */
  | { status: 'hidden'; hiddenAt: Date };

export function applyAppState(
  lockState: LockState,
  appState: AppStateStatus,
  now: Date,
): LockState {
  if (appState !== 'active') {
    return lockState.status === 'unlocked' ? { status: 'hidden', hiddenAt: now } : lockState;
  }
  if (lockState.status !== 'hidden') return lockState;

  const elapsedMs = now.getTime() - lockState.hiddenAt.getTime();
  return { status: elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS ? 'unlocked' : 'locked' };
}
