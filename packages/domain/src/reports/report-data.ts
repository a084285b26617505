import type { Child } from '../children/child.ts';
import {
  getMedicationInsights,
  type MedicationInsights,
  type UsageRecords,
} from '../insights/medication-insights.ts';
import type { NoteDay } from '../insights/note-day.ts';
import { getNoteInsights, type NoteInsights } from '../insights/note-insights.ts';
import type { Measurement } from '../measurements/measurement.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import { hasRight } from '../memberships/rights.ts';
import type { DateRange } from '../time/dates.ts';
import { getLocalDate } from '../time/time-zones.ts';

export interface ReportInput {
  child: Pick<
    Child,
    'name' | 'birthDate' | 'diagnoses' | 'timeZone' | 'archivedPeriods' | 'rights'
  >;
  range: DateRange;
  now: Date;
  noteDays: NoteDay[];
  measurements: Measurement[];
  medicationRecords: UsageRecords;
}

/** The figures that Insights shows and the PDF prints. An area that the viewer lacks is null. */
export interface ReportData {
  child: ReportInput['child'];
  range: DateRange;
  today: string;
  notes: NoteInsights | null;
  /** Those up to the end of the range: the last weight before it is still the latest known. */
  measurements: Measurement[] | null;
  medications: (MedicationInsights & Pick<MedicationRecords, 'schedules' | 'stops'>) | null;
}

export function getReportData(input: ReportInput): ReportData {
  const { child, range, now, medicationRecords } = input;
  const canViewNotes = hasRight(child.rights, 'notes', 'view');
  const { schedules, stops } = medicationRecords;
  return {
    child,
    range,
    today: getLocalDate(now, child.timeZone),
    notes: canViewNotes ? getNoteInsights(input.noteDays, range) : null,
    measurements: canViewNotes
      ? input.measurements.filter(({ measuredDate }) => measuredDate <= range.endDate)
      : null,
    medications: hasRight(child.rights, 'meds', 'view')
      ? { ...getMedicationInsights(medicationRecords, { ...range, child, now }), schedules, stops }
      : null,
  };
}
