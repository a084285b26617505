import type { ReactElement } from 'react';

import { appLockSetting } from './lock-setting.ts';
import { useSession } from '../../session/session-context.ts';
import { saveSetting, useSetting } from '../../session/use-setting.ts';
import { showToast } from '../../ui/toast.tsx';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useAction } from '../../ui/use-action.ts';

export function AppLockToggle(): ReactElement {
  const session = useSession();
  const settingQuery = useSetting(appLockSetting);

  const toggleAction = useAction(async (isEnabled: boolean) => {
    const promptMessage = isEnabled ? 'Turn on the app lock' : 'Turn off the app lock';
    const result = await session.services.biometrics.authenticateUser(promptMessage);

    if (result === 'unavailable' && isEnabled) {
      showToast("First set a passcode in your phone's settings.");
    } else if (result !== 'failed') {
      await saveSetting(session, appLockSetting, isEnabled);
    }
  });

  return (
    <ToggleRow
      label="App lock"
      description="Ask for your face, fingerprint or passcode after a minute away"
      value={settingQuery.data ?? false}
      onChange={toggleAction.run}
    />
  );
}
