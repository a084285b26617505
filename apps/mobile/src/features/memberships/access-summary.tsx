import {
  areaLabels,
  describeExpiry,
  describeRight,
  getRoleLabel,
} from '@care/domain/memberships/labels';
import type { AccessGrant } from '@care/domain/memberships/membership';
import { AREAS, type Rights } from '@care/domain/memberships/rights';
import type { ReactElement } from 'react';

import { Badge } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';

interface Props {
  accessGrant: AccessGrant;
  timeZone: string;
}

function RightsList({ rights }: { rights: Rights }): ReactElement {
  const { colors } = useAppTheme();
  const grantedAreas = AREAS.filter((area) => rights[area] !== 'none');
  const deniedAreas = AREAS.filter((area) => rights[area] === 'none');

  return (
    <Column>
      {grantedAreas.map((area) => (
        <Row key={area} align="flex-start">
          <Icon name="check" color={colors.primary} />
          <Text isFlexible>{describeRight(area, rights[area])}</Text>
        </Row>
      ))}
      {deniedAreas.length > 0 && (
        <Row align="flex-start">
          <Icon name="lock-outline" />
          <Text color={colors.onSurfaceVariant} isFlexible>
            Not shared: {deniedAreas.map((area) => areaLabels[area]).join(', ')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function AccessSummary({ accessGrant, timeZone }: Props): ReactElement {
  return (
    <Column gap="medium">
      <Row isWrapping>
        <Badge tone="positive" label={getRoleLabel(accessGrant.rights)} />
        <Badge label={describeExpiry(accessGrant.expiresAt, timeZone)} />
      </Row>
      <RightsList rights={accessGrant.rights} />
    </Column>
  );
}
