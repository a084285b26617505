import { describeMood, describeSleep } from '@care/domain/insights/labels';
import { MINIMUM_NOTE_COUNT, type NoteInsights } from '@care/domain/insights/note-insights';
import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';
import { categoryLabels } from '@care/domain/notes/labels';
import { formatCount } from '@care/domain/text/format-count';
import type { ReactElement } from 'react';

import { FigureCard } from './figure-card.tsx';
import { ListCard } from '../../ui/card.tsx';
import { BarList } from '../../ui/charts/bar-list.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { categoryIcons } from '../notes/note-icons.ts';

interface Props {
  insights: NoteInsights;
}

export function NotEnoughNotesCard({ insights }: Props): ReactElement {
  const missingNotes = formatCount(MINIMUM_NOTE_COUNT - insights.statistics.noteCount, 'more note');
  return (
    <ListCard>
      <EmptyState
        icon="chart-line"
        title="Not enough data yet"
        message={`Charts of sleep and mood will appear after ${missingNotes} in this period.`}
      />
    </ListCard>
  );
}

export function SleepAndMoodCards({ insights }: Props): ReactElement {
  const { categoryColors } = useAppTheme();
  return (
    <>
      <FigureCard
        title={categoryLabels.sleep}
        icon={categoryIcons.sleep}
        color={categoryColors.sleep}
        figure={describeSleep(insights.statistics)}
        chart={insights.sleepChart}
      />
      <FigureCard
        title={categoryLabels.mood}
        icon={categoryIcons.mood}
        color={categoryColors.mood}
        figure={describeMood(insights.statistics)}
        chart={insights.moodChart}
      />
    </>
  );
}

export function CategoryCountsCard({ insights }: Props): ReactElement {
  const { colors, categoryColors } = useAppTheme();
  const { noteCount, recordedDayCount, categoryCounts } = insights.statistics;
  return (
    <FigureCard
      title="Notes by category"
      icon="notebook-outline"
      color={colors.primary}
      figure={{
        headline: formatCount(noteCount, 'note'),
        detail: `On ${formatCount(recordedDayCount, 'day')}`,
      }}
    >
      <BarList
        bars={NOTE_CATEGORIES.map((category) => ({
          label: categoryLabels[category],
          value: categoryCounts[category],
          color: categoryColors[category],
        }))}
      />
    </FigureCard>
  );
}
