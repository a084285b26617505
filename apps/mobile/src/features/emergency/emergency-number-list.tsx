import {
  EMERGENCY_NUMBERS,
  EMERGENCY_SERVICES,
  type EmergencyService,
} from '@care/domain/emergency/emergency-numbers';
import type { ReactElement } from 'react';

import { useDialAction } from './use-dial-action.ts';
import { IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

function EmergencyNumberRow({ service }: { service: EmergencyService }): ReactElement {
  const { colors } = useAppTheme();
  const { name, description, displayNumber, callUrl, textUrl } = EMERGENCY_NUMBERS[service];
  const dialAction = useDialAction(displayNumber);
  // With large text, the descriptions would push the emergency card three screens down.
  const isLargeText = useIsLargeText();

  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          icon="phone"
          iconColor={service === 'healthAdvice' ? colors.primary : colors.error}
          title={`Call ${displayNumber}`}
          description={isLargeText ? name : `${name}. ${description}.`}
          trailing={false}
          onPress={() => dialAction.run(callUrl)}
        />
      </Column>
      {textUrl && (
        <IconButton
          icon="message-text-outline"
          label={`Text ${displayNumber}`}
          onPress={() => dialAction.run(textUrl)}
        />
      )}
    </Row>
  );
}

/** Needs no session, child or router, so that it also works signed out and on the lock screen. */
export function EmergencyNumberList(): ReactElement {
  return (
    <ListCard>
      {EMERGENCY_SERVICES.map((service) => (
        <EmergencyNumberRow key={service} service={service} />
      ))}
    </ListCard>
  );
}
