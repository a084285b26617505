import {
  listDetails,
  type SummaryEntry,
  type SummarySection,
} from '@care/domain/care-summary/summary-section';
import { formatRelativeDate, formatTime } from '@care/domain/time/format';
import type { ReactElement } from 'react';

import { Card, ListCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

function EntryRow({ entry, today }: { entry: SummaryEntry; today: string }): ReactElement {
  const { date, time, title, details, warning } = entry;
  const timeParts = listDetails(date && formatRelativeDate(date, today), time && formatTime(time));

  return (
    <Column gap="tiny" isPadded>
      {timeParts.length > 0 && <Text variant="secondary">{timeParts.join(', ')}</Text>}
      <Text variant="title">{title}</Text>
      {details.length > 0 && <Text>{details.join('\n')}</Text>}
      {warning ? <Notice tone="serious" icon="alert" message={warning} /> : null}
    </Column>
  );
}

export function SummarySectionCard({
  section,
  today,
}: {
  section: SummarySection;
  today: string;
}): ReactElement {
  return (
    <Section title={section.title}>
      {section.entries.length > 0 ? (
        <ListCard>
          {section.entries.map((entry) => (
            <EntryRow key={entry.key} entry={entry} today={today} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text variant="secondary">{section.emptyText}</Text>
        </Card>
      )}
    </Section>
  );
}
