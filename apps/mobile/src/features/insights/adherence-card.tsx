import { describeAdherence, MISSED_DOSE_EXPLANATION } from '@care/domain/insights/labels';
import { formatUsage, type MedicationInsights } from '@care/domain/insights/medication-insights';
import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { FigureCard } from './figure-card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';

export function AdherenceCard({ insights }: { insights: MedicationInsights }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FigureCard
      title="Doses taken"
      icon="pill"
      color={colors.primary}
      figure={describeAdherence(insights.adherence, insights.dueCount)}
      chart={insights.adherenceChart}
    >
      {insights.usages.filter(formatUsage).map((usage) => (
        <Fragment key={usage.medication.id}>
          <Divider bold />
          <Column gap="none">
            <Text variant="label">{usage.medication.name}</Text>
            <Text variant="secondary">{formatUsage(usage)}</Text>
          </Column>
        </Fragment>
      ))}
      {insights.adherence.missedCount > 0 && (
        <>
          <Divider bold />
          <Text variant="secondary">{MISSED_DOSE_EXPLANATION}</Text>
        </>
      )}
    </FigureCard>
  );
}
