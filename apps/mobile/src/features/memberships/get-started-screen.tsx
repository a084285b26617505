import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountState } from '../../session/account-context.ts';
import { ChildSetupScreen } from '../children/child-setup-screen.tsx';

/** The first screen of a user who has access to no child. */
export function GetStartedScreen(): ReactElement {
  const { children } = useAccountState();
  return children.length > 0 ? <Redirect href="/" /> : <ChildSetupScreen isFirstRun />;
}
