import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';

export function MissingEventScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="calendar-remove-outline"
        title="This event is no longer here"
        message="Go back to see what's on the calendar."
      />
    </Screen>
  );
}
