import type { Child } from '@care/domain/children/child';
import {
  cardSectionLabels,
  type CardContent,
  type CardSectionName,
} from '@care/domain/emergency/card-content';
import { getCallUrl } from '@care/domain/emergency/phone-number';
import type { ReactElement } from 'react';

import { useDialAction } from './use-dial-action.ts';
import { ListCard } from '../../ui/card.tsx';
import { Icon, type IconName } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { WrappingCell } from '../../ui/wrapping-cell.tsx';
import { ChildAvatar } from '../avatars/child-avatar.tsx';

const sectionIcons: Record<CardSectionName, IconName> = {
  allergies: 'alert-circle-outline',
  medications: 'pill',
  communication: 'message-outline',
  calmingStrategies: 'heart-outline',
  wanderingLocations: 'map-marker-outline',
};

function ContactRow({
  name,
  relationship,
  phoneNumber,
}: CardContent['contacts'][number]): ReactElement {
  const dialAction = useDialAction(phoneNumber);
  const callUrl = getCallUrl(phoneNumber);

  return (
    <ListRow
      icon="phone"
      title={`Call ${name}`}
      description={[relationship, phoneNumber].filter(Boolean).join(' · ')}
      trailing={false}
      onPress={callUrl ? () => dialAction.run(callUrl) : undefined}
    />
  );
}

export function EmergencyCardView({
  child,
  content,
}: {
  child: Child;
  content: CardContent;
}): ReactElement {
  return (
    <ListCard>
      <Row gap="medium" isPadded isWrapping>
        <ChildAvatar child={child} size="large" />
        <WrappingCell>
          <Text variant="heading">{content.name}</Text>
          {content.profileLines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </WrappingCell>
      </Row>
      {content.sections.map(({ name, text }) => (
        <Column key={name} gap="tiny" isPadded>
          <Row>
            <Icon name={sectionIcons[name]} />
            <Text variant="title" role="heading">
              {cardSectionLabels[name]}
            </Text>
          </Row>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      {/* Contacts have no id, and two can be equal. */}
      {content.contacts.map((contact, index) => (
        <ContactRow key={index} {...contact} />
      ))}
    </ListCard>
  );
}
