import type { RangeKey } from '@care/domain/insights/ranges';
import { getInterval } from '@care/domain/insights/time-series';
import { formatDateRange } from '@care/domain/time/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AdherenceCard } from './adherence-card.tsx';
import { CategoryCountsCard, NotEnoughNotesCard, SleepAndMoodCards } from './note-cards.tsx';
import { PatternsSection } from './patterns-section.tsx';
import type { Insights } from './queries.ts';
import { useInsights } from './use-insights.ts';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Text } from '../../ui/text.tsx';
import { NarrativeSection } from '../briefs/narrative-section.tsx';

function InsightCards({ data, rangeKey }: { data: Insights; rangeKey: RangeKey }): ReactElement {
  const { range, notes, medications, patterns } = data;
  return (
    <>
      <Text variant="secondary">
        {formatDateRange(range)}, by {getInterval(range)}
      </Text>
      {notes && !notes.hasEnoughNotes && <NotEnoughNotesCard insights={notes} />}
      {notes?.hasEnoughNotes && <SleepAndMoodCards insights={notes} />}
      {medications && <AdherenceCard insights={medications} />}
      {notes?.hasEnoughNotes && (
        <>
          <CategoryCountsCard insights={notes} />
          <PatternsSection patterns={patterns} rangeKey={rangeKey} />
          <NarrativeSection range={range} />
        </>
      )}
      {notes && (
        <ListCard>
          <ListRow
            icon="ruler"
            title="Measurements"
            description="Weight, height, pulse, blood pressure"
            onPress={() => router.navigate('/measurements')}
          />
        </ListCard>
      )}
    </>
  );
}

export function InsightsContent({ rangeKey }: { rangeKey: RangeKey }): ReactElement {
  const insightsQuery = useInsights(rangeKey);

  return (
    <QueryContent query={insightsQuery}>
      {(data) => <InsightCards data={data} rangeKey={rangeKey} />}
    </QueryContent>
  );
}
