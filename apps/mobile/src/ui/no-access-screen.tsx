import type { ReactElement } from 'react';

import { Screen, ScrollContent } from './screen.tsx';
import { EmptyState } from './states.tsx';
import { errorMessages } from '../api/error-messages.ts';

/** Replaces a screen that a link opened, or that was open when the user's rights changed. */
export function NoAccessScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          title={errorMessages.FORBIDDEN}
          message="The record's owner decides what you can see and do."
        />
      </ScrollContent>
    </Screen>
  );
}
