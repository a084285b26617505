import { listAsNeededEntries, listDueDoseEntries, listPastDoseEntries } from './dose-entries.ts';
import {
  listDetails,
  type SummaryChild,
  type SummaryEntry,
  type SummaryPeriod,
  type SummarySection,
} from './summary-section.ts';
import type { CalendarEvent } from '../calendar/event.ts';
import { getContributorName } from '../children/child.ts';
import {
  formatMedicationChange,
  listMedicationChanges,
} from '../medications/medication-changes.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import { hasRight } from '../memberships/rights.ts';
import type { CareNote, NoteCategory } from '../notes/care-note.ts';
import { getNoteTitle, listNoteDetails } from '../notes/labels.ts';
import { isDateInRange } from '../time/dates.ts';
import { formatMonthAndDay, formatTime } from '../time/format.ts';
import { getLocalDateTime } from '../time/time-zones.ts';

export const SUMMARY_HOUR_COUNTS = [24, 48, 72] as const;
const SUMMARY_AREAS = ['meds', 'calendar', 'notes'] as const;

export type SummaryArea = (typeof SUMMARY_AREAS)[number];

const EMPTY_TEXT = 'Nothing recorded';

/** Records that are not deleted. They may extend beyond the period. */
export interface SummaryRecords {
  notes: CareNote[];
  /** Earliest first. */
  events: CalendarEvent[];
  medicationRecords: MedicationRecords;
}

interface SummaryInput extends SummaryRecords {
  child: SummaryChild;
  period: SummaryPeriod;
  /** The areas that the user excluded. */
  excludedAreas: SummaryArea[];
}

export interface CareSummary {
  child: SummaryChild;
  period: SummaryPeriod;
  areas: SummaryArea[];
  sections: SummarySection[];
}

function listMedicationSections({
  medicationRecords: records,
  child,
  period,
}: SummaryInput): SummarySection[] {
  const changeEntries = listMedicationChanges(records)
    .filter(({ date }) => isDateInRange(date, period))
    .map((change) => ({
      key: `${change.medication.id}/${change.date}`,
      date: change.date,
      time: null,
      title: formatMedicationChange(change),
      details: [],
    }));

  return [
    {
      title: 'Doses due',
      entries: listDueDoseEntries(records, child, period),
      emptyText: `None in the next ${period.hourCount} hours`,
    },
    { title: 'As needed', entries: listAsNeededEntries(records, child, period) },
    { title: 'Medication changes', entries: changeEntries },
    {
      title: 'Doses so far',
      entries: listPastDoseEntries(records, child, period),
      emptyText: EMPTY_TEXT,
    },
  ];
}

function createEventEntry(event: CalendarEvent, timeZone: string): SummaryEntry {
  const start = getLocalDateTime(event.startAt, timeZone);
  const end = event.endAt ? getLocalDateTime(event.endAt, timeZone) : null;
  const endDateText = end && end.date !== start.date ? ` on ${formatMonthAndDay(end.date)}` : '';
  const details = listDetails(
    event.type === 'task' && (event.done ? 'Done' : 'Not done yet'),
    end && `Until ${formatTime(end.time)}${endDateText}`,
    event.location,
    event.notes,
  );
  return { key: event.id, ...start, title: event.title, details };
}

function listEventSections({ events, child, period }: SummaryInput): SummarySection[] {
  const upcomingEntries: SummaryEntry[] = [];
  const pastEntries: SummaryEntry[] = [];
  for (const event of events) {
    const endAt = new Date(event.endAt ?? event.startAt);
    if (endAt < period.startAt || new Date(event.startAt) > period.endAt) continue;
    const entries = endAt >= period.now ? upcomingEntries : pastEntries;
    entries.push(createEventEntry(event, child.timeZone));
  }

  return [
    {
      title: 'Coming up',
      entries: upcomingEntries,
      emptyText: `Nothing on the calendar in the next ${period.hourCount} hours`,
    },
    { title: 'Earlier events', entries: pastEntries },
  ];
}

function listNoteSections({ notes, child, period }: SummaryInput): SummarySection[] {
  const listEntries = (...categories: NoteCategory[]): SummaryEntry[] =>
    notes
      .filter(
        (note) => categories.includes(note.category) && new Date(note.occurredAt) >= period.startAt,
      )
      .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt))
      .map((note) => ({
        key: note.id,
        ...getLocalDateTime(note.occurredAt, child.timeZone),
        title: `${getNoteTitle(note)} (${getContributorName(child, note.authorId)})`,
        details: [note.text, ...listNoteDetails(note)],
      }));

  return [
    { title: 'Sleep', entries: listEntries('sleep'), emptyText: EMPTY_TEXT },
    { title: 'Meals', entries: listEntries('food'), emptyText: EMPTY_TEXT },
    {
      title: 'Behaviour and mood',
      entries: listEntries('behaviour', 'mood'),
      emptyText: EMPTY_TEXT,
    },
    { title: 'Moments', entries: listEntries('moment') },
  ];
}

const sectionBuilders: Record<SummaryArea, (input: SummaryInput) => SummarySection[]> = {
  meds: listMedicationSections,
  calendar: listEventSections,
  notes: listNoteSections,
};

export function listPermittedAreas({ rights }: Pick<SummaryChild, 'rights'>): SummaryArea[] {
  return SUMMARY_AREAS.filter((area) => hasRight(rights, area, 'view'));
}

export function getCareSummary(input: SummaryInput): CareSummary {
  const { child, period, excludedAreas } = input;
  const areas = listPermittedAreas(child).filter((area) => !excludedAreas.includes(area));
  const sections = areas
    .flatMap((area) => sectionBuilders[area](input))
    .filter(({ entries, emptyText }) => entries.length > 0 || emptyText !== undefined);
  return { child, period, areas, sections };
}
