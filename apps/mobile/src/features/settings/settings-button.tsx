import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/button.tsx';

/** For the screens of a user without a child, who has no More tab. */
export function SettingsButton(): ReactElement {
  return (
    <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
