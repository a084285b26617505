import type { Child } from '@care/domain/children/child';
import { getPatternNoteRange } from '@care/domain/insights/find-patterns';
import { hasRight } from '@care/domain/memberships/rights';
import { getDayOfWeek, type DateRange } from '@care/domain/time/dates';
import { formatAge, getWeekdayName } from '@care/domain/time/format';
import { getLocalDate, getLocalDateTime } from '@care/domain/time/time-zones';

import {
  createAppointmentSection,
  loadEventSection,
  type ExcerptAppointment,
} from './event-section.ts';
import type { ExcerptScope } from './excerpt-scope.ts';
import { findDateRanges } from './find-date-ranges.ts';
import { listNoteDays } from './list-note-days.ts';
import { listMedicationSections, loadMedicationHistory } from './medication-sections.ts';
import { loadNoteSections } from './note-sections.ts';
import { serializeExcerpt, type Excerpt, type ExcerptSection } from './serialize-excerpt.ts';
import { listStatisticsSections } from './statistics-sections.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** The earliest date that `dateField` accepts. */
const EARLIEST_DATE = '1900-01-01';

export interface ExcerptRequest {
  /** As the transaction's user sees the child. */
  child: Child;
  now: Date;
  /** Adds the notes that match its words and dates, those dates' figures, and upcoming events. */
  question?: string;
  /** Without it, the excerpt covers the whole record. */
  range?: DateRange;
  /** The visit that a brief is for. */
  appointment?: ExcerptAppointment;
}

/** Omits the name, the school and the date of birth. */
function listProfileSections({ child, now, today }: ExcerptScope): ExcerptSection[] {
  const currentTime = {
    ...getLocalDateTime(now, child.timeZone),
    weekday: getWeekdayName(getDayOfWeek(today)),
  };
  const profile = {
    age: child.birthDate && formatAge(child.birthDate, today),
    diagnoses: child.diagnoses,
  };
  return [
    { name: 'currentTime', maximumLength: 100, entries: [{ value: currentTime }] },
    {
      name: 'profile',
      maximumLength: 7500,
      entries: [{ value: profile }, { value: { about: child.notes } }],
    },
  ];
}

/** Builds what the AI provider receives of one child's record: only the areas that the user may view. */
export async function buildExcerpt(
  transaction: Transaction,
  { child, now, question, range, appointment }: ExcerptRequest,
): Promise<Excerpt> {
  const today = getLocalDate(now, child.timeZone);
  const scope: ExcerptScope = {
    child,
    now,
    today,
    range: range ?? { startDate: EARLIEST_DATE, endDate: today },
    periods: range ? [range] : findDateRanges(question ?? '', today),
    question: question ?? null,
  };
  const canViewNotes = hasRight(child.rights, 'notes', 'view');
  const noteDays = canViewNotes
    ? await listNoteDays(transaction, child.id, getPatternNoteRange(scope.range))
    : null;
  const medicationHistory = hasRight(child.rights, 'meds', 'view')
    ? await loadMedicationHistory(transaction, scope)
    : null;

  const sections = listProfileSections(scope);
  if (appointment) sections.push(createAppointmentSection(appointment));
  if (medicationHistory) sections.push(...listMedicationSections(medicationHistory, scope));
  // A brief is handed to one professional, so it must not mention the family's other appointments.
  if (question !== undefined && hasRight(child.rights, 'calendar', 'view'))
    sections.push(await loadEventSection(transaction, scope));
  if (canViewNotes) sections.push(...(await loadNoteSections(transaction, scope)));
  sections.push(...listStatisticsSections({ noteDays, medicationHistory }, scope));
  return serializeExcerpt(sections);
}
