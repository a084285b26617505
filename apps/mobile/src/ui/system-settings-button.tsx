import type { ReactElement } from 'react';

import { Button } from './button.tsx';
import { useAction } from './use-action.ts';
import { useServices } from '../services/services.ts';

/** Opens the system's page for this app, where the user can grant a refused permission. */
export function SystemSettingsButton(): ReactElement {
  const { linkOpener } = useServices();
  const openAction = useAction(() => linkOpener.openSettings());

  return <Button label="Open Settings" onPress={openAction.run} />;
}
