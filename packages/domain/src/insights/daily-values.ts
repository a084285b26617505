// Every function of insights/ expects notes that are not deleted, in any order.
import { getMean, getSum } from './statistics.ts';
import type { CareNote } from '../notes/care-note.ts';

export interface DailyValue {
  date: string;
  value: number;
}

/** Returns one value for each date on which `getValue` gives a number, oldest first. */
function aggregateByDate<Note extends Pick<CareNote, 'occurredDate'>>(
  notes: readonly Note[],
  getValue: (note: Note) => number | null,
  aggregateValues: (values: number[]) => number,
): DailyValue[] {
  const valuesByDate = new Map<string, number[]>();
  for (const note of notes) {
    const value = getValue(note);
    if (value === null) continue;

    const values = valuesByDate.get(note.occurredDate);
    if (values) values.push(value);
    else valuesByDate.set(note.occurredDate, [value]);
  }
  return [...valuesByDate]
    .map(([date, values]) => ({ date, value: aggregateValues(values) }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/**
 * Returns the hours of each night, on its waking date. A night is its date's longest entry that is
 * not a nap, so a night that two caregivers log counts once.
 */
export function getSleepByNight(
  notes: readonly Pick<CareNote, 'occurredDate' | 'sleepHours' | 'isNap'>[],
): DailyValue[] {
  return aggregateByDate(
    notes,
    (note) => (note.isNap ? null : note.sleepHours),
    (hours) => hours.reduce((longest, value) => Math.max(longest, value)),
  );
}

/** Returns each date's mean mood score. */
export function getMoodByDay(
  notes: readonly Pick<CareNote, 'occurredDate' | 'moodScore'>[],
): DailyValue[] {
  return aggregateByDate(notes, (note) => note.moodScore, getMean);
}

/** A date with other notes only counts 0. A date without notes is unknown, and is omitted. */
export function countBehaviourNotesByDay(
  notes: readonly Pick<CareNote, 'occurredDate' | 'category'>[],
): DailyValue[] {
  return aggregateByDate(notes, (note) => (note.category === 'behaviour' ? 1 : 0), getSum);
}

/** Weights each date equally. Returns null without values. */
export function getDailyMean(dailyValues: DailyValue[]): number | null {
  return dailyValues.length > 0 ? getMean(dailyValues.map(({ value }) => value)) : null;
}
