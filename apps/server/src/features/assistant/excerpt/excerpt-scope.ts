import type { Child } from '@care/domain/children/child';
import type { DateRange } from '@care/domain/time/dates';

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
