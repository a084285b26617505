// The wording of each figure, which the screens and the PDF share.
import type { BehaviourStatistics } from './behaviour-statistics.ts';
import type { NoteStatistics } from './note-statistics.ts';
import type { Adherence } from '../medications/adherence.ts';
import { formatCount, formatNumber } from '../text/format-count.ts';

export interface FigureText {
  headline: string;
  /** The sample size or the counts behind `headline`. Null without data. */
  detail: string | null;
}

export function formatSleepHours(hours: number): string {
  return formatCount(hours, 'hour');
}

export function formatMoodScore(score: number): string {
  return `${score} out of 5`;
}

export function describeSleep({
  meanSleepHours,
  nightCount,
  napCount,
}: NoteStatistics): FigureText {
  const naps = napCount > 0 ? formatCount(napCount, 'nap') : null;
  if (meanSleepHours === null) return { headline: 'No nights recorded', detail: naps };

  const average = `Average of ${formatCount(nightCount, 'night')}`;
  return {
    headline: formatSleepHours(meanSleepHours),
    detail: naps ? `${average}, not counting ${naps}` : average,
  };
}

export function describeMood({ meanMoodScore, moodDayCount }: NoteStatistics): FigureText {
  if (meanMoodScore === null) return { headline: 'No moods recorded', detail: null };
  return {
    headline: formatMoodScore(meanMoodScore),
    detail: `Average of ${formatCount(moodDayCount, 'day')}`,
  };
}

export function describeBehaviour(statistics: BehaviourStatistics): FigureText {
  const { noteCount, dayCount, meanDurationMinutes, timedNoteCount } = statistics;
  if (noteCount === 0) return { headline: 'No behaviour notes', detail: null };
  return {
    headline: `${formatCount(noteCount, 'note')} on ${formatCount(dayCount, 'day')}`,
    detail:
      meanDurationMinutes === null
        ? null
        : `${formatCount(meanDurationMinutes, 'minute')} on average (${timedNoteCount} timed)`,
  };
}

/** Never rounds to 0% or 100%, which a reader takes for "none" and "all". */
export function roundPercentage(percentage: number): number {
  const isExact = percentage === 0 || percentage === 100;
  return isExact ? percentage : Math.min(99, Math.max(1, Math.round(percentage)));
}

export function describeAdherence(adherence: Adherence, dueCount = 0): FigureText {
  const { percentage, takenCount, skippedCount, missedCount, totalCount } = adherence;
  if (percentage === null)
    return {
      headline: dueCount > 0 ? 'No doses to count yet' : 'No doses scheduled',
      detail: null,
    };

  const counts = [
    `${formatNumber(takenCount)} of ${formatCount(totalCount, 'dose')} taken`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    missedCount > 0 && `${formatNumber(missedCount)} missed`,
  ];
  return { headline: `${roundPercentage(percentage)}%`, detail: counts.filter(Boolean).join(', ') };
}

export function formatFigure({ headline, detail }: FigureText): string {
  return detail ? `${headline} · ${detail}` : headline;
}

export const MISSED_DOSE_EXPLANATION = 'A missed dose is one that nobody recorded.';
