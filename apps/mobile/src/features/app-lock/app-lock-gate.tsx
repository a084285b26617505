import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { LockScreen } from './lock-screen.tsx';
import { appLockSetting } from './lock-setting.ts';
import { applyAppState, type LockState } from './lock-state.ts';
import { WindowOverlay } from './window-overlay.tsx';
import { useServices } from '../../services/services.ts';
import { useSetting } from '../../session/use-setting.ts';
import { AppLogo } from '../../ui/app-logo.tsx';
import { QueryContent } from '../../ui/query-content.tsx';

interface LockProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Mounts `children` only after the first unlock. */
function LaunchLock({ isEnabled, children }: LockProps): ReactNode {
  const [isLocked, setIsLocked] = useState(isEnabled);
  return isLocked ? <LockScreen onUnlock={() => setIsLocked(false)} /> : children;
}

/** Keeps `children` mounted below an overlay, so that they keep what was typed. */
function BackgroundLock({ isEnabled, children }: LockProps): ReactElement {
  const { deviceClock } = useServices();
  const [{ status }, setLockState] = useState<LockState>({ status: 'unlocked' });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      const now = deviceClock.getTime();
      setLockState((lockState) => applyAppState(lockState, appState, now));
    });
    return () => {
      subscription.remove();
      // On iOS, the prompt that turns the lock off can end while the app is still inactive.
      setLockState({ status: 'unlocked' });
    };
  }, [isEnabled, deviceClock]);

  return (
    <>
      <View aria-hidden={status !== 'unlocked'} collapsable={false} style={styles.content}>
        {children}
      </View>
      {status !== 'unlocked' && (
        <WindowOverlay>
          <View style={styles.logo}>
            <AppLogo />
          </View>
        </WindowOverlay>
      )}
      {/* A second overlay also covers an Android sheet that opened after the first. */}
      {status === 'locked' && (
        <WindowOverlay>
          <LockScreen onUnlock={() => setLockState({ status: 'unlocked' })} />
        </WindowOverlay>
      )}
    </>
  );
}

export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryContent query={useSetting(appLockSetting)}>
      {(isEnabled) => (
        <LaunchLock isEnabled={isEnabled}>
          <BackgroundLock isEnabled={isEnabled}>{children}</BackgroundLock>
        </LaunchLock>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
