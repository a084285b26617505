import { buildReminderId, type Reminder, type ReminderKind } from './reminder.ts';
import { groupBy } from '../arrays/group-by.ts';
import type { Child } from '../children/child.ts';
import { MISSED_DOSE_THRESHOLD_MS } from '../medications/dose-status.ts';
import { listDoses, type Dose } from '../medications/doses.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import type { DateRange } from '../time/dates.ts';
import { addMilliseconds, MINUTE_MS } from '../time/durations.ts';
import { getLocalDate } from '../time/time-zones.ts';

const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;

export interface ReminderQuery {
  child: Pick<Child, 'id' | 'timeZone' | 'archived'>;
  now: Date;
  lookaheadMs: number;
}

/** Returns the dates whose doses `listReminders` reads. */
export function getReminderDateRange({ child, now, lookaheadMs }: ReminderQuery): DateRange {
  return {
    startDate: getLocalDate(addMilliseconds(now, -MISSED_DOSE_THRESHOLD_MS), child.timeZone),
    endDate: getLocalDate(addMilliseconds(now, lookaheadMs), child.timeZone),
  };
}

function buildReminders(child: ReminderQuery['child'], doses: [Dose, ...Dose[]]): Reminder[] {
  const [{ scheduledAt, scheduledDate, scheduledTime }] = doses;
  const followUpAt = addMilliseconds(scheduledAt, FOLLOW_UP_DELAY_MS);
  const missedAt = addMilliseconds(scheduledAt, MISSED_DOSE_THRESHOLD_MS);

  const buildReminder = (kind: ReminderKind, remindAt: Date, expiresAt: Date): Reminder => ({
    id: buildReminderId(child.id, kind, remindAt),
    childId: child.id,
    kind,
    remindAt,
    expiresAt,
    scheduledAt,
    scheduledDate,
    scheduledTime,
    doses,
  });

  // An archived child's doses cannot be recorded, so every follow-up would be sent.
  if (child.archived) return [buildReminder('initial', scheduledAt, missedAt)];
  return [
    buildReminder('initial', scheduledAt, followUpAt),
    buildReminder('followUp', followUpAt, missedAt),
  ];
}

export function compareRemindAt(first: Reminder, second: Reminder): number {
  return first.remindAt.getTime() - second.remindAt.getTime();
}

/** Lists the reminders that have not expired, up to `lookaheadMs` after `now`, in time order. */
export function listReminders(records: MedicationRecords, query: ReminderQuery): Reminder[] {
  const { child, now, lookaheadMs } = query;
  const endAt = addMilliseconds(now, lookaheadMs);
  const doses = listDoses(records, {
    // Reminders continue while a child is archived.
    child: { timeZone: child.timeZone, archivedPeriods: [] },
    now,
    ...getReminderDateRange(query),
  }).filter(({ medication, isOrphaned }) => medication.reminders && !isOrphaned);

  return [...groupBy(doses, ({ scheduledAt }) => scheduledAt.getTime()).values()]
    .flatMap((group) => buildReminders(child, group))
    .filter(({ remindAt, expiresAt }) => expiresAt > now && remindAt <= endAt)
    .sort(compareRemindAt);
}
