import { eventTypeLabels } from '../calendar/labels.ts';
import { getContributorName, type Child } from '../children/child.ts';
import { documentKindLabels } from '../documents/document.ts';
import { measurementKindLabels } from '../measurements/labels.ts';
import { doseStatusLabels, formatDosage } from '../medications/labels.ts';
import { categoryLabels } from '../notes/labels.ts';
import type { CollectionName, CollectionRecords } from '../sync/collections.ts';
import type { LocalDateTime } from '../time/time-zones.ts';

export type CsvCollectionName = Exclude<CollectionName, 'interactionFlags' | 'interactionChecks'>;

export interface CsvContext {
  child: Pick<Child, 'ownerId' | 'contributors'>;
  /** Converts to the child's time zone. */
  getLocalDateTime: (instant: string) => LocalDateTime;
  medicationNamesById: Map<string, string>;
  documentPathsById: Map<string, string>;
}

type CsvCell = string | number | boolean | null | undefined;

export interface CsvTable<Row> {
  fileName: string;
  /** A field that is never null. */
  sortField: keyof Row & string;
  /** Keyed by heading. */
  columns: Record<string, (row: Row, context: CsvContext) => CsvCell>;
}

/** Spreadsheets parse "2027-02-01 21:30" as a time, but not ISO 8601 with a zone. */
function formatLocalTime(instant: string | null, context: CsvContext): CsvCell {
  if (instant === null) return null;
  const { date, time } = context.getLocalDateTime(instant);
  return `${date} ${time}`;
}

function getAuthorName(row: { authorId: string | null }, { child }: CsvContext): CsvCell {
  return getContributorName(child, row.authorId);
}

function getMedicationName(row: { medicationId: string }, context: CsvContext): CsvCell {
  return context.medicationNamesById.get(row.medicationId);
}

export const csvTables: { [Name in CsvCollectionName]: CsvTable<CollectionRecords[Name]> } = {
  notes: {
    fileName: 'notes.csv',
    sortField: 'occurredAt',
    columns: {
      When: (note, context) => formatLocalTime(note.occurredAt, context),
      Category: (note) => categoryLabels[note.category],
      Note: (note) => note.text,
      'Mood (1 to 5)': (note) => note.moodScore,
      'Hours of sleep': (note) => note.sleepHours,
      Nap: (note) => note.isNap,
      'What set it off': (note) => note.antecedent,
      'What helped': (note) => note.caregiverResponse,
      Minutes: (note) => note.durationMinutes,
      Milestone: (note) => note.isMilestone,
      Tags: (note) => note.tags.join(', '),
      'Added by': getAuthorName,
    },
  },
  measurements: {
    fileName: 'measurements.csv',
    sortField: 'measuredDate',
    columns: {
      Date: (measurement) => measurement.measuredDate,
      Measurement: (measurement) => measurementKindLabels[measurement.kind],
      Value: (measurement) => measurement.value,
      Diastolic: (measurement) => measurement.diastolicValue,
      Unit: (measurement) => measurement.unit,
      'Added by': getAuthorName,
    },
  },
  medications: {
    fileName: 'medications.csv',
    sortField: 'startDate',
    columns: {
      Medication: (medication) => medication.name,
      'Start date': (medication) => medication.startDate,
      'Planned end date': (medication) => medication.endDate,
      Prescriber: (medication) => medication.prescriber,
      Instructions: (medication) => medication.instructions,
      Removed: (medication, context) => formatLocalTime(medication.deletedAt, context),
      'Added by': getAuthorName,
    },
  },
  medicationSchedules: {
    fileName: 'medication-schedules.csv',
    sortField: 'effectiveDate',
    columns: {
      From: (schedule) => schedule.effectiveDate,
      Medication: getMedicationName,
      Strength: (schedule) => schedule.strength,
      // One column, because the amount can differ between the times of one schedule.
      'Dose and schedule': formatDosage,
      Entered: (schedule, context) => formatLocalTime(schedule.updatedAt, context),
      'Added by': getAuthorName,
    },
  },
  medicationStops: {
    fileName: 'medication-stops.csv',
    sortField: 'startDate',
    columns: {
      Medication: getMedicationName,
      'Stopped from': (stop) => stop.startDate,
      'Stopped through': (stop) => stop.endDate,
      'Added by': getAuthorName,
    },
  },
  schoolBreaks: {
    fileName: 'no-school-days.csv',
    sortField: 'startDate',
    columns: {
      'First day': (schoolBreak) => schoolBreak.startDate,
      'Last day': (schoolBreak) => schoolBreak.endDate,
    },
  },
  doseLogs: {
    fileName: 'doses.csv',
    sortField: 'recordedAt',
    columns: {
      Medication: getMedicationName,
      'Scheduled for': ({ scheduledDate, scheduledTime }) =>
        scheduledDate ? `${scheduledDate} ${scheduledTime}` : 'As needed',
      Status: (doseLog) => doseStatusLabels[doseLog.status],
      Dose: (doseLog) => doseLog.dose,
      Unit: (doseLog) => doseLog.unit,
      Given: (doseLog, context) => formatLocalTime(doseLog.administeredAt, context),
      'Same dose as another row': (doseLog) => doseLog.sameDoseAsLogId !== null,
      Comment: (doseLog) => doseLog.comment,
      Recorded: (doseLog, context) => formatLocalTime(doseLog.recordedAt, context),
      'Recorded by': (doseLog, { child }) => getContributorName(child, doseLog.recordedBy),
    },
  },
  events: {
    fileName: 'calendar.csv',
    sortField: 'startAt',
    columns: {
      Start: (event, context) => formatLocalTime(event.startAt, context),
      End: (event, context) => formatLocalTime(event.endAt, context),
      Type: (event) => eventTypeLabels[event.type],
      Title: (event) => event.title,
      Location: (event) => event.location,
      Notes: (event) => event.notes,
      Done: (event) => event.done,
      'Added by': getAuthorName,
    },
  },
  documents: {
    fileName: 'vault.csv',
    sortField: 'title',
    columns: {
      Title: (document) => document.title,
      Kind: (document) => documentKindLabels[document.kind],
      Date: (document) => document.docDate,
      File: (document, context) => context.documentPathsById.get(document.id),
      'Added by': (document, { child }) => getContributorName(child, document.uploadedBy),
    },
  },
};

export const CSV_COLLECTION_NAMES = Object.keys(csvTables) as CsvCollectionName[];
