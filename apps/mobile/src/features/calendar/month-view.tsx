import { groupEventsByDate } from '@care/domain/calendar/event-dates';
import { addDays, getMonthRange } from '@care/domain/time/dates';
import { formatRelativeDate } from '@care/domain/time/format';
import { getStartOfDay } from '@care/domain/time/time-zones';
import type { ReactElement } from 'react';

import { EventRow } from './event-row.tsx';
import { MonthGrid } from './month-grid.tsx';
import { listEvents } from './queries.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { List } from '../../ui/list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  header: ReactElement;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function MonthView({ header, today, selectedDate, onSelectDate }: Props): ReactElement {
  const { id: childId, timeZone } = useSelectedChild();
  const monthRange = getMonthRange(selectedDate);
  const monthQuery = useLocalQuery({
    key: ['monthEvents', childId, monthRange, timeZone],
    tables: ['events'],
    runQuery: async (database) => {
      const events = await listEvents(database, childId, {
        startAt: getStartOfDay(monthRange.startDate, timeZone),
        endAt: getStartOfDay(addDays(monthRange.endDate, 1), timeZone),
      });
      return groupEventsByDate(events, monthRange, timeZone);
    },
  });

  return (
    <List
      data={monthQuery.data?.get(selectedDate)}
      extraData={selectedDate}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <ListCard>
          <EventRow event={item} headingDate={selectedDate} />
        </ListCard>
      )}
      ListHeaderComponent={
        <Column gap="medium">
          {header}
          <MonthGrid
            selectedDate={selectedDate}
            today={today}
            countEvents={(date) => monthQuery.data?.get(date)?.length ?? 0}
            onSelectDate={onSelectDate}
          />
          <Section title={formatRelativeDate(selectedDate, today)} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={monthQuery}>
          {() => <Text variant="secondary">Nothing planned. Days with a dot have events.</Text>}
        </QueryContent>
      }
    />
  );
}
