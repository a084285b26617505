import { getMean } from './statistics.ts';
import type { CareNote, NoteCategory } from '../notes/care-note.ts';

type SleepNote = Pick<CareNote, 'sleepHours' | 'isNap'>;

export const BEHAVIOUR_NOTE_FIELDS = [
  'id',
  'occurredAt',
  'occurredDate',
  'antecedent',
  'durationMinutes',
] as const;

export type BehaviourNote = Pick<CareNote, (typeof BEHAVIOUR_NOTE_FIELDS)[number]>;

/**
 * What the figures need of one date's notes. The database groups them, and applies no other rule.
 * A list of days is oldest first, and omits each date without a note.
 */
export interface NoteDay {
  date: string;
  categoryCounts: Record<NoteCategory, number>;
  sleepNotes: SleepNote[];
  moodScores: number[];
  behaviourNotes: BehaviourNote[];
}

/** Returns null for a day without the value. */
export type GetDailyValue = (day: NoteDay) => number | null;

/**
 * A night is the longest entry of its waking date that is not a nap, so a night that two caregivers
 * log counts once.
 */
export function getNightHours({ sleepNotes }: Pick<NoteDay, 'sleepNotes'>): number | null {
  let longestHours: number | null = null;
  for (const { sleepHours, isNap } of sleepNotes) {
    if (!isNap && sleepHours !== null) longestHours = Math.max(longestHours ?? 0, sleepHours);
  }
  return longestHours;
}

export function getMeanMoodScore({ moodScores }: NoteDay): number | null {
  return moodScores.length > 0 ? getMean(moodScores) : null;
}

export function listDailyValues(days: readonly NoteDay[], getValue: GetDailyValue): number[] {
  return days.map(getValue).filter((value) => value !== null);
}
