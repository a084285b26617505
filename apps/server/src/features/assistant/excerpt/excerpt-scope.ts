import type { Child } from '@care/domain/children/child';
import { getTrailingRange, type DateRange } from '@care/domain/time/dates';

const RECENT_PERIOD_DAY_COUNTS = [7, 30];

/** What every section of one excerpt is built from. */
export interface ExcerptScope {
  child: Child;
  now: Date;
  today: string;
  /** Bounds the notes, doses, measurements and figures. */
  range: DateRange;
  /** The parts of `range` that the request is about. */
  periods: DateRange[];
  question: string | null;
}

/** Lists the periods that get their own figures. A question also gets the last week and month. */
export function listFigurePeriods({ periods, question, today }: ExcerptScope): DateRange[] {
  if (question === null) return periods;
  return [
    ...periods,
    ...RECENT_PERIOD_DAY_COUNTS.map((dayCount) => getTrailingRange(today, dayCount)),
  ];
}
