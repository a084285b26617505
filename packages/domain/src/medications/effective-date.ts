import type { DoseLog } from './dose-log.ts';
import { addDays } from '../time/dates.ts';

interface ScheduleChange {
  /** The date on which the change is entered, in the child's time zone. */
  entryDate: string;
  times: string[];
  /** The times that the change replaces. Without them, only `doseLogs` reveal a change of times. */
  previousTimes?: string[];
  /** The medication's logs of `entryDate`, and at least one other if it has any. */
  doseLogs: Pick<DoseLog, 'scheduledDate' | 'scheduledTime'>[];
}

/**
 * Returns the earliest `effectiveDate` of a new schedule, or null for a medication without logs.
 * A change of times waits for the next day, because it could add a second dose to `entryDate`.
 */
export function getEarliestEffectiveDate({
  entryDate,
  times,
  previousTimes = times,
  doseLogs,
}: ScheduleChange): string | null {
  if (doseLogs.length === 0) return null;

  const changesTimes = [...times].sort().join() !== [...previousTimes].sort().join();
  const removesLoggedTime = doseLogs.some(
    ({ scheduledDate, scheduledTime }) =>
      scheduledDate === entryDate && scheduledTime !== null && !times.includes(scheduledTime),
  );
  return changesTimes || removesLoggedTime ? addDays(entryDate, 1) : entryDate;
}
