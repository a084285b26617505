import type { StatisticsNote } from './note-statistics.ts';
import type { CareNote, NoteCategory } from '../notes/care-note.ts';

/** The probability that random records show a given one of the eight kinds of pattern. */
export const SIGNIFICANCE_LEVEL = 0.005;
/** The number of recorded days that each side of a comparison needs. */
export const MINIMUM_DAY_COUNT = 5;

export const PATTERN_CAVEAT =
  'A pattern shows what was recorded together. It does not show that one thing caused another.';

export type PatternNote = StatisticsNote & Pick<CareNote, 'id' | 'occurredAt' | 'antecedent'>;

/** A correlation or a distribution, with its text for users. */
export interface Pattern {
  /** Stable for the same records, and free of record text, so that a route can carry it. */
  id: string;
  category: NoteCategory;
  title: string;
  /** States the figures and the sample size. */
  description: string;
  /** The compared figures. */
  groups: { label: string; value: number }[];
  noteIds: string[];
}
