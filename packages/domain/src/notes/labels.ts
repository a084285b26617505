import type { CareNote, NoteCategory } from './care-note.ts';
import { formatCount } from '../text/format-count.ts';

export const categoryLabels: Record<NoteCategory, string> = {
  sleep: 'Sleep',
  food: 'Food',
  mood: 'Mood',
  behaviour: 'Behaviour',
  moment: 'Moment',
};

export const MOOD_SCORES = [1, 2, 3, 4, 5];

const MOOD_LABELS = ['Very low', 'Low', 'Okay', 'Good', 'Great'];

export function getMoodLabel(moodScore: number): string {
  return MOOD_LABELS[moodScore - 1] ?? '';
}

/** Returns, for example, "Sleep · 9.5 hours" or "Mood · Good". */
export function getNoteTitle(
  note: Pick<CareNote, 'category' | 'isNap' | 'sleepHours' | 'moodScore' | 'durationMinutes'>,
): string {
  const parts = [
    note.isNap ? 'Nap' : categoryLabels[note.category],
    note.sleepHours !== null && formatCount(note.sleepHours, 'hour'),
    note.moodScore !== null && getMoodLabel(note.moodScore),
    note.durationMinutes !== null && formatCount(note.durationMinutes, 'minute'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function listNoteDetails({
  antecedent,
  caregiverResponse,
}: Pick<CareNote, 'antecedent' | 'caregiverResponse'>): string[] {
  return [
    ...(antecedent ? [`What set it off: ${antecedent}`] : []),
    ...(caregiverResponse ? [`What helped: ${caregiverResponse}`] : []),
  ];
}
