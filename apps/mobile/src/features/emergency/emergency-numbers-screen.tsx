import { DISCLAIMER } from '@care/domain/legal/disclaimer';
import type { ReactElement, ReactNode } from 'react';

import { EmergencyNumberList } from './emergency-number-list.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

/** `children` follow the numbers. */
export function EmergencyNumbersScreen({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Screen title="Get help">
      <ScrollContent>
        <EmergencyNumberList />
        {children}
        <Text variant="secondary">{DISCLAIMER}</Text>
      </ScrollContent>
    </Screen>
  );
}
