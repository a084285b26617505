import { getDoseAmount, hasDoseOverrides } from './dose-amount.ts';
import { getDoseLogInstant, type DoseLog } from './dose-log.ts';
import type { DoseStatus } from './dose-status.ts';
import type { Dosage, Frequency } from './medication-schedule.ts';
import { getContributorName, type Child } from '../children/child.ts';
import { formatCount } from '../text/format-count.ts';
import { formatMonthAndDay, formatTime, getShortWeekdayName } from '../time/format.ts';
import { getLocalDateTime } from '../time/time-zones.ts';

export const frequencyLabels: Record<Frequency, string> = {
  daily: 'Every day',
  schoolDays: 'School days',
  selectedDays: 'Selected days',
  asNeeded: 'As needed',
};

export const doseStatusLabels: Record<DoseStatus, string> = {
  due: 'Due',
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
};

/** Returns "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
function joinWithAnd(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Returns, for example, "0.5 mg": never rounded, and with no trailing zero or digit grouping. */
export function formatAmount({ dose, unit }: { dose: number; unit: string }): string {
  return `${dose} ${unit}`;
}

/** Returns the limits that the parent copied from the label, or null if there are none. */
export function formatAsNeededLimits(dosage: Dosage): string | null {
  const { minimumIntervalMinutes: minutes, maximumDosesPer24Hours: maximumCount } = dosage;
  const limits = [];
  if (minutes) {
    const interval =
      minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
    limits.push(`at least ${interval} apart`);
  }
  if (maximumCount) limits.push(`at most ${formatCount(maximumCount, 'dose')} in 24 hours`);
  return limits.length > 0 ? limits.join(', ') : null;
}

/** Returns "8:00 a.m." or, if the amount differs between times, "8:00 a.m. (10 mg)". */
function formatScheduledTime(dosage: Dosage, time: string): string {
  if (!hasDoseOverrides(dosage)) return formatTime(time);
  return `${formatTime(time)} (${formatAmount(getDoseAmount(dosage, time))})`;
}

/** Returns, for example, "School days at 8:00 a.m." or "As needed, at least 6 hours apart". */
export function formatSchedule(dosage: Dosage): string {
  const { frequency, daysOfWeek, times } = dosage;
  if (frequency === 'asNeeded') {
    return [frequencyLabels.asNeeded, formatAsNeededLimits(dosage)].filter(Boolean).join(', ');
  }

  const days =
    frequency === 'selectedDays'
      ? joinWithAnd([...daysOfWeek].sort().map(getShortWeekdayName))
      : frequencyLabels[frequency];
  const timeTexts = [...times].sort().map((time) => formatScheduledTime(dosage, time));
  return `${days} at ${joinWithAnd(timeTexts)}`;
}

/** Returns, for example, "10 mg · Every day at 8:00 a.m." */
export function formatDosage(dosage: Dosage): string {
  if (hasDoseOverrides(dosage)) return formatSchedule(dosage);
  return `${formatAmount(dosage)} · ${formatSchedule(dosage)}`;
}

/**
 * Returns "Given by Dana at 7:55 a.m." or "Skipped by Dana at 7:55 a.m.", followed by the log's
 * date unless that is `referenceDate`.
 */
export function formatDoseLog(
  doseLog: DoseLog,
  child: Pick<Child, 'ownerId' | 'contributors' | 'timeZone'>,
  referenceDate: string,
): string {
  const { date, time } = getLocalDateTime(getDoseLogInstant(doseLog), child.timeZone);
  const verb = doseLog.status === 'taken' ? 'Given' : 'Skipped';
  const text = `${verb} by ${getContributorName(child, doseLog.recordedBy)} at ${formatTime(time)}`;
  return date === referenceDate ? text : `${text} on ${formatMonthAndDay(date)}`;
}
