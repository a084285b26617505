import { object, type InferType } from 'yup';

import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import {
  createArrayField,
  createEnumField,
  createIntegerField,
  createNumberField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  timeField,
} from '../validation/fields.ts';

export const MAXIMUM_TIME_COUNT = 12;
export const MAXIMUM_UNITS_PER_DOSE = 1000;
/** The longest `minimumIntervalMinutes`, in days. */
export const MAXIMUM_INTERVAL_DAY_COUNT = 7;

function hasDistinctItems(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}

const doseField = createNumberField(0, 100_000).moreThan(0, 'Enter an amount above 0');

export const medicationScheduleFields = {
  medicationId: idField,
  effectiveDate: dateField,
  strength: createTextField(100).nullable(),
  dose: doseField,
  /** The `times` whose amount differs from `dose`. Read amounts through `getDoseAmount`. */
  doseOverrides: createArrayField(
    object({ time: timeField, dose: doseField }),
    MAXIMUM_TIME_COUNT,
  ).nullable(),
  unit: createRequiredTextField(30, 'Choose a unit'),
  /** The number of tablets, capsules or millilitres that `dose` takes from the inventory. */
  unitsPerDose: createNumberField(0, MAXIMUM_UNITS_PER_DOSE)
    .moreThan(0, 'Enter an amount above 0')
    .nullable(),
  times: createArrayField(timeField, MAXIMUM_TIME_COUNT)
    .test('distinct', 'Remove the repeated time', hasDistinctItems)
    .when('frequency', { is: 'asNeeded', otherwise: (field) => field.min(1, 'Add a time') }),
  frequency: createEnumField(['daily', 'selectedDays', 'schoolDays', 'asNeeded']),
  /** 1 is Monday. */
  daysOfWeek: createArrayField(createIntegerField(1, 7), 7)
    .test('distinct', 'Choose each day once', hasDistinctItems)
    .when('frequency', {
      is: 'selectedDays',
      then: (field) => field.min(1, 'Choose at least one day'),
    }),
  minimumIntervalMinutes: createIntegerField(1, MAXIMUM_INTERVAL_DAY_COUNT * 24 * 60).nullable(),
  maximumDosesPer24Hours: createIntegerField(1, 48).nullable(),
};

export const medicationScheduleSchema = recordSchema.shape(medicationScheduleFields);

export interface MedicationSchedule
  extends InferType<typeof medicationScheduleSchema>, ServerFields, Authored {}

export type Frequency = MedicationSchedule['frequency'];

/** How much is given and when: the fields of a schedule that a user enters. */
export type Dosage = Omit<
  Pick<MedicationSchedule, keyof typeof medicationScheduleFields>,
  'medicationId' | 'effectiveDate'
>;
