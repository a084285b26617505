import { hasValues, type Chart } from '@care/domain/insights/chart';
import type { FigureText } from '@care/domain/insights/labels';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../ui/card.tsx';
import { TimeSeriesChart } from '../../ui/charts/time-series-chart.tsx';
import { Icon, type IconName } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  title: string;
  icon: IconName;
  color: string;
  figure: FigureText;
  chart?: Chart;
  children?: ReactNode;
}

export function FigureCard({ title, icon, color, figure, chart, children }: Props): ReactElement {
  return (
    <Card>
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="title" role="heading" color={color}>
          {title}
        </Text>
      </Row>
      <Column gap="none">
        <Text variant="heading">{figure.headline}</Text>
        {figure.detail !== null && <Text variant="secondary">{figure.detail}</Text>}
      </Column>
      {chart && hasValues(chart) && (
        <TimeSeriesChart label={`${title} chart`} chart={chart} color={color} />
      )}
      {children}
    </Card>
  );
}
