import { formatDate } from '@care/domain/time/format';
import { getLocalDateTime, getStartOfDay } from '@care/domain/time/time-zones';

import type { ExcerptScope } from './excerpt-scope.ts';
import type { ExcerptSection } from './serialize-excerpt.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** More than the section can hold, so that reaching it marks the section as cut. */
const MAXIMUM_EVENT_COUNT = 60;

export interface ExcerptAppointment {
  title: string;
  date: string;
  /** Families write their questions here. */
  notes: string | null;
}

export function createAppointmentSection(appointment: ExcerptAppointment): ExcerptSection {
  return { name: 'appointment', maximumLength: 12_000, entries: [{ value: appointment }] };
}

/** Omits each event's location and notes. */
export async function loadEventSection(
  transaction: Transaction,
  { child, today }: ExcerptScope,
): Promise<ExcerptSection> {
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'type', 'title', 'startAt', 'done'])
    .where('childId', '=', child.id)
    .where('deletedAt', 'is', null)
    .where('startAt', '>=', getStartOfDay(today, child.timeZone).toISOString())
    .orderBy('startAt')
    .limit(MAXIMUM_EVENT_COUNT)
    .execute();

  return {
    name: 'upcomingEvents',
    maximumLength: 4000,
    entries: events.map(({ startAt, ...event }) => {
      const { date, time } = getLocalDateTime(startAt, child.timeZone);
      return {
        value: { ...event, date, time },
        citation: {
          collection: 'events',
          recordId: event.id,
          label: `${event.title}, ${formatDate(date)}`,
        },
      };
    }),
  };
}
