import { ref, type InferType } from 'yup';

import {
  MEASUREMENT_KINDS,
  MEASUREMENT_UNITS,
  unitsByKind,
  type MeasurementUnit,
} from './units.ts';
import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import {
  createEnumField,
  createIntegerField,
  createNumberField,
  dateField,
} from '../validation/fields.ts';

/** These bounds catch typing errors. They are far wider than any clinical range. */
const valueFieldsByUnit = {
  kg: createNumberField(0.3, 250),
  lb: createNumberField(0.7, 550),
  cm: createNumberField(20, 250),
  in: createNumberField(8, 100),
  bpm: createIntegerField(20, 300),
  mmHg: createIntegerField(40, 300),
} satisfies Record<MeasurementUnit, unknown>;

const diastolicValueField = createIntegerField(20, 200).test(
  'belowSystolic',
  'The bottom number must be lower than the top number',
  (value, { resolve }) => {
    const systolicValue = resolve(ref('value'));
    return typeof systolicValue !== 'number' || value < systolicValue;
  },
);

export const measurementFields = {
  kind: createEnumField(MEASUREMENT_KINDS),
  unit: createEnumField(MEASUREMENT_UNITS).when('kind', ([input], field) => {
    const kind = MEASUREMENT_KINDS.find((candidate) => candidate === input);
    return kind ? createEnumField(unitsByKind[kind]) : field;
  }),
  /** For blood pressure, the systolic value. */
  value: createNumberField(0, 1000).when('unit', ([input], field) => {
    const unit = MEASUREMENT_UNITS.find((candidate) => candidate === input);
    return unit ? valueFieldsByUnit[unit].defined('Enter a number') : field;
  }),
  /** Null for every kind except blood pressure. */
  diastolicValue: createNumberField(0, 1000)
    .nullable()
    .when('kind', ([kind], field) =>
      kind === 'bloodPressure'
        ? diastolicValueField
        : field.test('null', (value) => value === null),
    ),
  measuredDate: dateField,
};

export const measurementSchema = recordSchema.shape(measurementFields);

export interface Measurement extends InferType<typeof measurementSchema>, ServerFields, Authored {}
