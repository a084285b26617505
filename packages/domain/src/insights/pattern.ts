import type { NoteCategory } from '../notes/care-note.ts';

/** The probability that random records show a given one of the eight kinds of pattern. */
export const SIGNIFICANCE_LEVEL = 0.005;
/** The number of recorded days that each side of a comparison needs. */
export const MINIMUM_DAY_COUNT = 5;

export const PATTERN_CAVEAT =
  'A pattern shows what was recorded together. It does not show that one thing caused another.';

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
  /** The pattern's notes are those of `category` whose `field` is one of `values`. */
  noteFilter: { field: 'id' | 'occurredDate'; values: string[] };
  noteCount: number;
}
