import { groupBy } from '../arrays/group-by.ts';
import {
  formatMedicationChange,
  type MedicationChange,
} from '../medications/medication-changes.ts';
import type { CareNote } from '../notes/care-note.ts';
import { formatAge } from '../time/format.ts';

export interface TimelineEntry {
  kind: 'milestone' | MedicationChange['kind'];
  /** The id of the note or the medication. It is unique together with `date`. */
  recordId: string;
  date: string;
  text: string;
  /** Null if the birth date is unknown or later than `date`. */
  ageText: string | null;
}

export interface TimelineYear {
  year: string;
  entries: TimelineEntry[];
}

interface TimelineInput {
  milestones: Pick<CareNote, 'id' | 'occurredDate' | 'text'>[];
  medicationChanges: MedicationChange[];
  birthDate: string | null;
  today: string;
}

/** Years and their entries are newest first. A change entered ahead appears on its date. */
export function buildTimeline({
  milestones,
  medicationChanges,
  birthDate,
  today,
}: TimelineInput): TimelineYear[] {
  const getAgeText = (date: string): string | null =>
    birthDate !== null && birthDate <= date ? formatAge(birthDate, date) : null;

  const milestoneEntries = milestones.map((note): TimelineEntry => ({
    kind: 'milestone',
    recordId: note.id,
    date: note.occurredDate,
    text: note.text,
    ageText: getAgeText(note.occurredDate),
  }));
  const changeEntries = medicationChanges
    .filter((change) => change.date <= today)
    .map((change): TimelineEntry => ({
      kind: change.kind,
      recordId: change.medication.id,
      date: change.date,
      text: formatMedicationChange(change),
      ageText: getAgeText(change.date),
    }));

  const sortedEntries = [...milestoneEntries, ...changeEntries].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
  const entriesByYear = groupBy(sortedEntries, (entry) => entry.date.slice(0, 4));
  return [...entriesByYear].map(([year, entries]) => ({ year, entries }));
}
