import type { BehaviourNote, NoteDay } from './note-day.ts';
import { getMean } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';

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
export function groupByAntecedent(notes: readonly BehaviourNote[]): Map<string, BehaviourNote[]> {
  const getAntecedent = (note: BehaviourNote): string => note.antecedent?.trim() ?? '';
  const groups = groupBy(notes, (note) => getAntecedent(note).toLowerCase());
  groups.delete('');
  return new Map([...groups.values()].map((group) => [getAntecedent(group[0]), group]));
}

export function getBehaviourStatistics(days: readonly NoteDay[]): BehaviourStatistics {
  const behaviourNotes = days.flatMap((day) => day.behaviourNotes);
  const durations = behaviourNotes
    .map((note) => note.durationMinutes)
    .filter((minutes) => minutes !== null);
  return {
    noteCount: behaviourNotes.length,
    dayCount: days.filter((day) => day.behaviourNotes.length > 0).length,
    meanDurationMinutes: durations.length > 0 ? Math.round(getMean(durations)) : null,
    timedNoteCount: durations.length,
    antecedentCounts: [...groupByAntecedent(behaviourNotes)]
      .map(([antecedent, group]) => ({ antecedent, count: group.length }))
      .sort((first, second) => second.count - first.count),
  };
}
