import { measurementKindLabels, unitNames } from '@care/domain/measurements/labels';
import type { Measurement } from '@care/domain/measurements/measurement';
import { getCommonUnit, getMeasurementChart } from '@care/domain/measurements/measurement-series';
import {
  unitsByKind,
  type MeasurementKind,
  type MeasurementUnit,
} from '@care/domain/measurements/units';
import { useMemo, useState, type ReactElement } from 'react';

import { Card } from '../../ui/card.tsx';
import { TimeSeriesChart } from '../../ui/charts/time-series-chart.tsx';
import { Section } from '../../ui/section.tsx';
import { useAppTheme } from '../../ui/theme.ts';

interface Props {
  kind: MeasurementKind;
  /** Oldest first, and not empty. */
  series: Measurement[];
}

export function MeasurementChartCard({ kind, series }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [selectedUnit, setSelectedUnit] = useState<MeasurementUnit | null>(null);
  const unit = selectedUnit ?? getCommonUnit(series, kind);
  const otherUnit = unitsByKind[kind].find((candidate) => candidate !== unit);
  const chart = useMemo(() => getMeasurementChart(series, unit), [series, unit]);
  const kindLabel = measurementKindLabels[kind];

  return (
    <Card>
      <Section
        title={`${kindLabel} (${unit})`}
        action={
          otherUnit && {
            label: `Show ${unitNames[otherUnit]}`,
            onPress: () => setSelectedUnit(otherUnit),
          }
        }
      >
        <TimeSeriesChart label={`${kindLabel} chart`} chart={chart} color={colors.primary} />
      </Section>
    </Card>
  );
}
