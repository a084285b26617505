import { getMean } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';
import type { CareNote } from '../notes/care-note.ts';

export type BehaviourNote = Pick<
  CareNote,
  'category' | 'occurredDate' | 'antecedent' | 'durationMinutes'
>;

export interface BehaviourStatistics {
  noteCount: number;
  /** The number of dates with a behaviour note. */
  dayCount: number;
  /** In whole minutes, over the `timedNoteCount` notes that state a duration. */
  meanDurationMinutes: number | null;
  timedNoteCount: number;
  /** Most frequent first. */
  antecedentCounts: { antecedent: string; count: number }[];
}

/** Groups regardless of case and outer white space. A group's key is its first spelling. */
export function groupByAntecedent<Note extends Pick<CareNote, 'antecedent'>>(
  notes: readonly Note[],
): Map<string, Note[]> {
  const getAntecedent = (note: Note): string => note.antecedent?.trim() ?? '';
  const groups = groupBy(notes, (note) => getAntecedent(note).toLowerCase());
  groups.delete('');
  return new Map([...groups.values()].map((group) => [getAntecedent(group[0]), group]));
}

/** Ignores the notes of other categories. */
export function getBehaviourStatistics(notes: readonly BehaviourNote[]): BehaviourStatistics {
  const behaviourNotes = notes.filter((note) => note.category === 'behaviour');
  const durations = behaviourNotes.flatMap((note) => note.durationMinutes ?? []);
  return {
    noteCount: behaviourNotes.length,
    dayCount: new Set(behaviourNotes.map((note) => note.occurredDate)).size,
    meanDurationMinutes: durations.length > 0 ? Math.round(getMean(durations)) : null,
    timedNoteCount: durations.length,
    antecedentCounts: [...groupByAntecedent(behaviourNotes)]
      .map(([antecedent, group]) => ({ antecedent, count: group.length }))
      .sort((first, second) => second.count - first.count),
  };
}
