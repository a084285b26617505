import type { EventContent } from '@care/domain/calendar/event';
import { createSeries } from '@care/domain/calendar/series';
import { addDays, getDayOfWeek } from '@care/domain/time/dates';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';
import { getInstant } from '@care/domain/time/time-zones';

import { createRecordFields, type DemoFamily } from './demo-family.ts';

interface DemoEvent extends Partial<EventContent> {
  title: string;
  /** Days after the Monday of next week. */
  dayOffset: number;
  time: string;
  durationMinutes?: number;
  intervalWeeks?: number;
}

const SERIES_END_DAY_OFFSET = 84;

const PAEDIATRICIAN_VISIT = {
  title: 'Paediatrician: Dr. Okafor',
  time: '10:30',
  durationMinutes: 30,
  location: "Lakeview Children's Clinic",
};

const OWNER_EVENTS: DemoEvent[] = [
  { ...PAEDIATRICIAN_VISIT, dayOffset: -180 },
  { ...PAEDIATRICIAN_VISIT, dayOffset: -89, notes: 'Follow up in three months.' },
  {
    ...PAEDIATRICIAN_VISIT,
    dayOffset: 2,
    notes: "Ask about appetite at lunch and falling asleep. Bring the teacher's questionnaire.",
  },
  {
    title: 'Dentist',
    dayOffset: -38,
    time: '09:00',
    durationMinutes: 45,
    notes: 'Bring headphones.',
  },
  {
    title: 'IEP review meeting',
    dayOffset: 16,
    time: '15:30',
    durationMinutes: 60,
    location: 'Maple Grove Public School',
  },
  {
    title: 'Speech therapy',
    dayOffset: -83,
    time: '16:00',
    durationMinutes: 45,
    location: 'Riverside Therapy Centre',
    intervalWeeks: 1,
  },
  { type: 'task', title: 'Sign the field trip form', dayOffset: -12, time: '08:00', done: true },
  { type: 'task', title: 'Submit OAP expense form', dayOffset: -10, time: '12:00' },
  { type: 'task', title: "Pick up the teacher's questionnaire", dayOffset: 0, time: '15:15' },
];

const OTHER_PARENT_EVENTS: DemoEvent[] = [
  {
    title: 'Occupational therapy',
    dayOffset: -81,
    time: '16:30',
    durationMinutes: 60,
    location: 'Riverside Therapy Centre',
    intervalWeeks: 2,
  },
  { type: 'task', title: 'Register for adapted swimming', dayOffset: 11, time: '07:00' },
];

function createEvents(
  { faker, today, child: { timeZone } }: DemoFamily,
  { dayOffset, time, durationMinutes, intervalWeeks, ...fields }: DemoEvent,
): EventContent[] {
  const generateId = (): string => faker.string.uuid();
  const nextMonday = addDays(today, 8 - getDayOfWeek(today));
  const startAt = getInstant({ date: addDays(nextMonday, dayOffset), time }, timeZone);
  const event: EventContent = {
    id: generateId(),
    type: 'appointment',
    startAt: startAt.toISOString(),
    endAt: durationMinutes
      ? addMilliseconds(startAt, durationMinutes * MINUTE_MS).toISOString()
      : null,
    location: null,
    notes: null,
    done: false,
    seriesId: null,
    ...fields,
  };
  if (!intervalWeeks) return [event];

  const endDate = addDays(nextMonday, SERIES_END_DAY_OFFSET);
  return createSeries(event, { intervalWeeks, endDate }, { timeZone, generateId });
}

export async function seedEvents(family: DemoFamily): Promise<void> {
  for (const [author, demoEvents] of [
    [family.owner, OWNER_EVENTS],
    [family.otherParent, OTHER_PARENT_EVENTS],
  ] as const) {
    const records = demoEvents
      .flatMap((demoEvent) => createEvents(family, demoEvent))
      .map((event) => ({ ...createRecordFields(family), ...event }));
    await author.seedRecords('events', family.child.id, records);
  }
}
