import { listPlanFeatures } from '@care/domain/plans/labels';
import type { Plan } from '@care/domain/plans/plan';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';

export function FeatureList({ plan }: { plan: Plan }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Column gap="tiny">
      {listPlanFeatures(plan).map((feature) => (
        <Row key={feature} gap="small">
          <Icon name="check" size="small" color={colors.primary} />
          <Text isFlexible>{feature}</Text>
        </Row>
      ))}
    </Column>
  );
}
