import type { ComponentProps, ReactElement } from 'react';

import { EmergencyNumberList } from './emergency-number-list.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { ErrorState } from '../../ui/states.tsx';

/** A failure that replaces the whole app. It lists the numbers, because "Get help" is unreachable. */
export function AppErrorScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <Screen navigation="none">
      <ScrollContent>
        <ErrorState {...props} />
        <Section title="If you need help now">
          <EmergencyNumberList />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
