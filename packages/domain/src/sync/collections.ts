import type { InferType, Schema } from 'yup';

import type { BaseRecord } from './record.ts';
import { eventSchema, type CalendarEvent } from '../calendar/event.ts';
import type { Document } from '../documents/document.ts';
import type { InteractionCheck } from '../interactions/interaction-check.ts';
import type { InteractionFlag } from '../interactions/interaction-flag.ts';
import { measurementSchema, type Measurement } from '../measurements/measurement.ts';
import { doseLogSchema, type DoseLog } from '../medications/dose-log.ts';
import {
  medicationScheduleFields,
  medicationScheduleSchema,
  type MedicationSchedule,
} from '../medications/medication-schedule.ts';
import { medicationStopSchema, type MedicationStop } from '../medications/medication-stop.ts';
import { medicationSchema, type Medication } from '../medications/medication.ts';
import { schoolBreakSchema, type SchoolBreak } from '../medications/school-break.ts';
import { hasRight, type Rights } from '../memberships/rights.ts';
import { careNoteSchema, type CareNote } from '../notes/care-note.ts';

export interface CollectionRecords {
  notes: CareNote;
  measurements: Measurement;
  medications: Medication;
  medicationSchedules: MedicationSchedule;
  medicationStops: MedicationStop;
  schoolBreaks: SchoolBreak;
  doseLogs: DoseLog;
  events: CalendarEvent;
  documents: Document;
  interactionFlags: InteractionFlag;
  interactionChecks: InteractionCheck;
}

export type CollectionName = keyof CollectionRecords;

interface Collection {
  area: 'notes' | 'meds' | 'calendar' | 'vault';
}

export interface WritableCollection extends Collection {
  schema: Schema<BaseRecord>;
  writeLevel: 'log' | 'edit';
  /** The field that the server sets to the id of the user who created the record. */
  authorField: 'authorId' | 'recordedBy';
  /** Fields that only mean something together, so that a merge takes them all from one edit. */
  dependentFields?: string[];
}

const editable = { writeLevel: 'edit', authorField: 'authorId' } as const;

/**
 * The collections that devices write, in sync order: a record follows the records that it
 * references, and doses precede notes so that a large first pull does not delay them.
 */
export const writableCollections = {
  medications: { ...editable, area: 'meds', schema: medicationSchema },
  medicationSchedules: {
    ...editable,
    area: 'meds',
    schema: medicationScheduleSchema,
    dependentFields: Object.keys(medicationScheduleFields),
  },
  medicationStops: { ...editable, area: 'meds', schema: medicationStopSchema },
  schoolBreaks: { ...editable, area: 'meds', schema: schoolBreakSchema },
  doseLogs: {
    area: 'meds',
    schema: doseLogSchema,
    writeLevel: 'log',
    authorField: 'recordedBy',
    dependentFields: ['dose', 'unit', 'unitsPerDose'],
  },
  events: {
    ...editable,
    area: 'calendar',
    schema: eventSchema,
    dependentFields: ['startAt', 'endAt'],
  },
  measurements: {
    ...editable,
    area: 'notes',
    schema: measurementSchema,
    dependentFields: ['kind', 'unit', 'value', 'diastolicValue'],
  },
  notes: { ...editable, area: 'notes', schema: careNoteSchema },
} satisfies Partial<Record<CollectionName, WritableCollection>>;

export const collections: Record<CollectionName, Collection> = {
  ...writableCollections,
  interactionFlags: { area: 'meds' },
  interactionChecks: { area: 'meds' },
  documents: { area: 'vault' },
};

export type WritableCollectionName = keyof typeof writableCollections;

/** A record as a device pushes it. */
export type PushedRecord<Name extends WritableCollectionName> = InferType<
  (typeof writableCollections)[Name]['schema']
>;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
export const WRITABLE_COLLECTION_NAMES = Object.keys(
  writableCollections,
) as WritableCollectionName[];

export function canViewCollection(rights: Rights, collectionName: CollectionName): boolean {
  return hasRight(rights, collections[collectionName].area, 'view');
}
