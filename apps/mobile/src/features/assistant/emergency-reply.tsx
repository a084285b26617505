import { EMERGENCY_NUMBERS, type EmergencyService } from '@care/domain/emergency/emergency-numbers';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useDialAction } from '../emergency/use-dial-action.ts';

function ServiceButtons({ service }: { service: EmergencyService }): ReactElement {
  const { name, displayNumber, callUrl, textUrl } = EMERGENCY_NUMBERS[service];
  const dialAction = useDialAction(displayNumber);

  return (
    <Column gap="tiny">
      <Text variant="label">{name}</Text>
      <Row isWrapping>
        <Button
          variant="filled"
          icon="phone"
          label={`Call ${displayNumber}`}
          isFlexible
          onPress={() => dialAction.run(callUrl)}
        />
        {textUrl && (
          <Button
            icon="message-text-outline"
            label={`Text ${displayNumber}`}
            isFlexible
            onPress={() => dialAction.run(textUrl)}
          />
        )}
      </Row>
    </Column>
  );
}

/** The buttons precede the text, so that large text cannot push them off the screen. */
export function EmergencyReply({
  text,
  services,
}: {
  text: string;
  services: EmergencyService[];
}): ReactElement {
  return (
    <Column>
      {services.map((service) => (
        <ServiceButtons key={service} service={service} />
      ))}
      <Notice tone="serious" icon="alert" message={text} />
    </Column>
  );
}
