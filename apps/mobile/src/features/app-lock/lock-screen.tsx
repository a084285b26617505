import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';
import { EmergencyNumberList } from '../emergency/emergency-number-list.tsx';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { biometrics } = useServices();
  const [showsEmergencyNumbers, setShowsEmergencyNumbers] = useState(false);

  const unlockAction = useSubmitAction(async () => {
    // `unavailable` unlocks too: only someone who knew the device's passcode could remove it.
    if ((await biometrics.authenticateUser('Unlock Child Care Companion')) !== 'failed') onUnlock();
  });
  const promptUser = useEffectEvent(unlockAction.run);
  useEffect(() => {
    Keyboard.dismiss();
    promptUser();
  }, []);

  const footer = (
    <>
      {unlockAction.errorNotice}
      <Button variant="filled" label="Unlock" onPress={unlockAction.run} />
    </>
  );

  return (
    <Screen
      navigation="none"
      title={showsEmergencyNumbers ? 'Get help' : undefined}
      footer={footer}
    >
      <ScrollContent>
        {showsEmergencyNumbers ? (
          <EmergencyNumberList />
        ) : (
          <EmptyState
            icon="lock-outline"
            title="Child Care Companion is locked"
            message="Unlock it with your face, fingerprint or phone passcode."
          >
            <Button
              variant="destructive"
              icon="lifebuoy"
              label="Emergency numbers"
              onPress={() => setShowsEmergencyNumbers(true)}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
