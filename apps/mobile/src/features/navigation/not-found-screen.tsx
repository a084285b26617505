import type { ReactElement } from 'react';

import { Button } from '../../ui/button.tsx';
import { closeScreen } from '../../ui/close-screen.ts';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen navigation="none">
      <ScrollContent>
        <EmptyState
          icon="link-variant-off"
          title="This link doesn't work"
          message="It may be old, or missing a part."
        >
          <Button variant="filled" label="Go to the app" onPress={closeScreen} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
