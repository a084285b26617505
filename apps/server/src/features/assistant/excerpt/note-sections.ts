import type { CareNote } from '@care/domain/notes/care-note';
import { categoryLabels } from '@care/domain/notes/labels';
import { formatDate } from '@care/domain/time/format';
import { getLocalDateTime } from '@care/domain/time/time-zones';

import type { ExcerptScope } from './excerpt-scope.ts';
import { listMatchingNotes, listPeriodNotes, listRecentNotes } from './note-queries.ts';
import type { ExcerptEntry, ExcerptSection } from './serialize-excerpt.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** More than the section can hold, so that reaching it marks the section as cut. */
const MAXIMUM_MEASUREMENT_COUNT = 60;

function createNoteEntry(note: CareNote, timeZone: string): ExcerptEntry {
  return {
    value: {
      id: note.id,
      date: note.occurredDate,
      time: getLocalDateTime(note.occurredAt, timeZone).time,
      category: note.category,
      text: note.text,
      moodScore: note.moodScore,
      sleepHours: note.sleepHours,
      antecedent: note.antecedent,
      caregiverResponse: note.caregiverResponse,
      durationMinutes: note.durationMinutes,
      ...(note.isNap && { isNap: true }),
      ...(note.isMilestone && { isMilestone: true }),
      ...(note.tags.length > 0 && { tags: note.tags }),
    },
    citation: {
      collection: 'notes',
      recordId: note.id,
      label: `${categoryLabels[note.category]}, ${formatDate(note.occurredDate)}`,
    },
  };
}

async function loadMeasurementSection(
  transaction: Transaction,
  { child, range }: ExcerptScope,
): Promise<ExcerptSection> {
  const measurements = await transaction
    .selectFrom('measurements')
    .select(['measuredDate', 'kind', 'value', 'diastolicValue', 'unit'])
    .where('childId', '=', child.id)
    .where('deletedAt', 'is', null)
    .where('measuredDate', '>=', range.startDate)
    .where('measuredDate', '<=', range.endDate)
    .orderBy('measuredDate', 'desc')
    .limit(MAXIMUM_MEASUREMENT_COUNT)
    .execute();
  return {
    name: 'measurements',
    maximumLength: 2500,
    entries: measurements.map((value) => ({ value })),
  };
}

/** Loads the sections of the `notes` area that quote records. */
export async function loadNoteSections(
  transaction: Transaction,
  scope: ExcerptScope,
): Promise<ExcerptSection[]> {
  const createSection = (
    name: string,
    maximumLength: number,
    notes: CareNote[],
  ): ExcerptSection => ({
    name,
    maximumLength,
    entries: notes.map((note) => createNoteEntry(note, scope.child.timeZone)),
  });
  const measurementSection = await loadMeasurementSection(transaction, scope);
  const periodNotes = await listPeriodNotes(transaction, scope);

  if (scope.question === null)
    return [measurementSection, createSection('periodNotes', 38_000, periodNotes)];
  return [
    measurementSection,
    createSection('matchingNotes', 12_000, await listMatchingNotes(transaction, scope)),
    createSection('periodNotes', 16_000, periodNotes),
    createSection('recentNotes', 10_000, await listRecentNotes(transaction, scope)),
  ];
}
