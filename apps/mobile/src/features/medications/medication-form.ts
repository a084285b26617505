import { hasDoseOverrides } from '@care/domain/medications/dose-amount';
import { getEarliestEffectiveDate } from '@care/domain/medications/effective-date';
import { listEffectiveSchedules } from '@care/domain/medications/effective-schedules';
import { medicationFields, type Medication } from '@care/domain/medications/medication';
import type { MedicationRecords } from '@care/domain/medications/medication-records';
import {
  medicationScheduleFields,
  type Dosage,
  type MedicationSchedule,
} from '@care/domain/medications/medication-schedule';
import { createNumberField, timeField } from '@care/domain/validation/fields';
import { copyDeclaredKeys } from '@care/domain/validation/validate-input';
import isDeepEqual from 'fast-deep-equal';
import { array, object, type InferType } from 'yup';

import type { RecordInput } from '../../sync/write-records.ts';

const MINUTES_PER_HOUR = 60;

const { createdAt, inventoryCount, inventoryCountedAt, ...detailFields } = medicationFields;
const { medicationId, minimumIntervalMinutes, ...scheduleFields } = medicationScheduleFields;

export const medicationFormSchema = object({
  ...detailFields,
  ...scheduleFields,
  /** Empty, or one entry for each of `times`. A null `dose` means the schedule's `dose`. */
  doseOverrides: array(object({ time: timeField, dose: scheduleFields.dose.nullable() }))
    .defined()
    .when('frequency', { is: 'asNeeded', then: () => array() }),
  minimumIntervalHours: createNumberField(0.05, 168).nullable(),
});

export type MedicationFormValues = InferType<typeof medicationFormSchema>;

type MedicationDetails = Pick<Medication, keyof typeof detailFields>;

/** The amount is empty: the app never suggests one. */
const EMPTY_DOSAGE = {
  dose: null,
  unit: 'mg',
  frequency: 'daily',
  times: ['08:00'],
  daysOfWeek: [],
};

/** Returns the form's `doseOverrides` for `times`, with the amounts that `overrides` has for them. */
export function createOverrideValues(
  times: string[],
  overrides: MedicationFormValues['doseOverrides'] | null,
): MedicationFormValues['doseOverrides'] {
  return times.map((time) => ({
    time,
    dose: overrides?.find((override) => override.time === time)?.dose ?? null,
  }));
}

export function createFormValues(
  medication: Medication | null,
  schedule: MedicationSchedule | null,
  effectiveDate: string,
): MedicationFormValues {
  const intervalMinutes = schedule?.minimumIntervalMinutes;
  return copyDeclaredKeys(medicationFormSchema, {
    ...(medication ?? { name: '', startDate: effectiveDate, reminders: true }),
    ...(schedule ?? EMPTY_DOSAGE),
    doseOverrides:
      schedule && hasDoseOverrides(schedule)
        ? createOverrideValues(schedule.times, schedule.doseOverrides)
        : [],
    minimumIntervalHours: intervalMinutes ? intervalMinutes / MINUTES_PER_HOUR : null,
    effectiveDate,
  }) as MedicationFormValues;
}

export function getDetails(values: MedicationFormValues): MedicationDetails {
  const { startDate, endDate, reminders } = values;
  return {
    name: values.name.trim(),
    prescriber: values.prescriber?.trim() || null,
    instructions: values.instructions?.trim() || null,
    startDate,
    endDate,
    reminders,
  };
}

/** Returns only the edited details, so that saving keeps what another user changed meanwhile. */
export function getChangedDetails(
  values: MedicationFormValues,
  initialValues: MedicationFormValues,
): Partial<MedicationDetails> {
  const initialDetails: Record<string, unknown> = getDetails(initialValues);
  return Object.fromEntries(
    Object.entries(getDetails(values)).filter(([key, value]) => value !== initialDetails[key]),
  );
}

/** Drops the values of fields that the chosen frequency does not show. */
export function getDosage(values: MedicationFormValues): Dosage {
  const { dose, unitsPerDose, frequency, minimumIntervalHours: intervalHours } = values;
  const isAsNeeded = frequency === 'asNeeded';
  const doseOverrides = values.doseOverrides.flatMap((override) =>
    override.dose === null || override.dose === dose
      ? []
      : { time: override.time, dose: override.dose },
  );
  return {
    strength: values.strength?.trim() || null,
    dose,
    doseOverrides: isAsNeeded || doseOverrides.length === 0 ? null : doseOverrides,
    unit: values.unit.trim(),
    unitsPerDose,
    frequency,
    times: isAsNeeded ? [] : [...values.times].sort(),
    daysOfWeek: frequency === 'selectedDays' ? [...values.daysOfWeek].sort() : [],
    minimumIntervalMinutes:
      isAsNeeded && intervalHours ? Math.round(intervalHours * MINUTES_PER_HOUR) : null,
    maximumDosesPer24Hours: isAsNeeded ? values.maximumDosesPer24Hours : null,
  };
}

export function hasDosageChanged(
  values: MedicationFormValues,
  initialValues: MedicationFormValues,
): boolean {
  return !isDeepEqual(getDosage(values), getDosage(initialValues));
}

/** Returns the chosen `effectiveDate`, moved forward to `earliestDate` if it precedes that. */
export function resolveEffectiveDate(
  values: MedicationFormValues,
  {
    previousTimes,
    doseLogs,
    today,
  }: { previousTimes?: string[]; doseLogs: MedicationRecords['doseLogs']; today: string },
): { effectiveDate: string; earliestDate: string | null } {
  const earliestDate = getEarliestEffectiveDate({
    entryDate: today,
    times: getDosage(values).times,
    previousTimes,
    doseLogs,
  });
  const isTooEarly = earliestDate !== null && values.effectiveDate < earliestDate;
  return { effectiveDate: isTooEarly ? earliestDate : values.effectiveDate, earliestDate };
}

/** Returns the schedule that an earlier `startDate` needs for its first days, if it needs one. */
export function buildLeadingSchedule(
  medication: Pick<Medication, 'id' | 'startDate'>,
  schedules: MedicationSchedule[],
  newSchedule: Omit<RecordInput<'medicationSchedules'>, 'id'> | null,
): Omit<RecordInput<'medicationSchedules'>, 'id'> | null {
  const [storedSchedule] = listEffectiveSchedules(schedules, medication.id);
  const isNewScheduleFirst =
    !storedSchedule || (newSchedule && newSchedule.effectiveDate <= storedSchedule.effectiveDate);
  const firstSchedule = isNewScheduleFirst ? newSchedule : storedSchedule;
  if (!firstSchedule || firstSchedule.effectiveDate <= medication.startDate) return null;
  return { ...firstSchedule, effectiveDate: medication.startDate };
}
