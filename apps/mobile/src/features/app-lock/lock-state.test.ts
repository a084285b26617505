import { applyAppState, LOCK_TIMEOUT_MS } from './lock-state.ts';

/** Applies each [appState, epochMs] pair in order. */
function getFinalStatus(status, changes) {
  return changes.reduce(
    (lockState, [appState, epochMs]) => applyAppState(lockState, appState, new Date(epochMs)),
    { status },
  ).status;
}

test.each([
  ['unlocked', LOCK_TIMEOUT_MS - 1],
  ['locked', LOCK_TIMEOUT_MS],
  ['locked', -1],
])('the app is %s after elapsedMs=%d in the background', (expectedStatus, elapsedMs) => {
  const status = getFinalStatus('unlocked', [
    ['background', 0],
    ['active', elapsedMs],
  ]);

  expect(status).toBe(expectedStatus);
});

test('passing through the app switcher does not restart the timeout', () => {
  const status = getFinalStatus('unlocked', [
    ['background', 0],
    ['inactive', LOCK_TIMEOUT_MS],
    ['active', LOCK_TIMEOUT_MS],
  ]);

  expect(status).toBe('locked');
});

test('a locked app stays locked after a moment in the background', () => {
  const status = getFinalStatus('locked', [
    ['background', 0],
    ['active', 1],
  ]);

  expect(status).toBe('locked');
});
