import type { Child } from '@care/domain/children/child';
import type { DoseWarning } from '@care/domain/medications/dose-warnings';
import { formatAmount, formatDoseLog } from '@care/domain/medications/labels';
import { formatCount } from '@care/domain/text/format-count';
import { formatInstant } from '@care/domain/time/format';
import { getLocalDate } from '@care/domain/time/time-zones';

/** States what was recorded and what the label says. It never advises, or calls a dose safe. */
export function formatDoseWarning(
  warning: DoseWarning,
  child: Child,
  now: Date,
): { title: string; message: string } {
  const today = getLocalDate(now, child.timeZone);

  switch (warning.kind) {
    case 'alreadyTaken':
      return { title: 'Already given', message: formatDoseLog(warning.doseLog, child, today) };
    case 'takenOffSchedule':
      return {
        title: `${formatAmount(warning.doseLog)} was already given on this day`,
        message: formatDoseLog(warning.doseLog, child, today),
      };
    case 'nearbyDoseTaken':
      return {
        title: `Another dose of ${formatAmount(warning.doseLog)} was given close to this one`,
        message: formatDoseLog(warning.doseLog, child, today),
      };
    case 'scheduledLater':
      return {
        title: 'Is this the right dose?',
        message: `It's scheduled for later: ${formatInstant(warning.scheduledAt, child.timeZone, now)}`,
      };
    case 'nearerDoseDue':
      return {
        title: 'Is this the right dose?',
        message: `Another one isn't recorded yet: ${formatInstant(warning.scheduledAt, child.timeZone, now)}`,
      };
    case 'minimumInterval':
      return {
        title: formatDoseLog(warning.doseLog, child, today),
        message: `The label's time between doses ends: ${formatInstant(warning.intervalEndAt, child.timeZone, now)}`,
      };
    case 'maximumDoses':
      return {
        title: `${formatCount(warning.doseCount, 'dose')} given in 24 hours`,
        message: `The label's limit is ${warning.maximumCount}.`,
      };
  }
}
