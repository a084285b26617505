import { describe, expect, test } from 'vitest';

import { measurementSchema } from './measurement.ts';
import { buildMeasurement } from '../../test/build-measurement.ts';
import { validateInput } from '../validation/validate-input.ts';

const bloodPressure = { kind: 'bloodPressure', unit: 'mmHg', value: 104, diastolicValue: 66 };

describe('measurementSchema', () => {
  test.each([
    { kind: 'weight', unit: 'lb', value: 66 },
    { kind: 'height', unit: 'in', value: 50.5 },
    { kind: 'pulse', unit: 'bpm', value: 92, diastolicValue: undefined },
    bloodPressure,
  ])('accepts a $kind of $value $unit', (fields) => {
    expect(validateInput(measurementSchema, buildMeasurement(fields)).isValid).toBe(true);
  });

  test.each([
    ['a weight of 29500 kg', { value: 29_500 }, 'value'],
    ['a weight of 0 kg', { value: 0 }, 'value'],
    ['a height of 1.28 cm', { kind: 'height', unit: 'cm', value: 1.28 }, 'value'],
    ['a weight in centimetres', { unit: 'cm' }, 'unit'],
    ['an unknown unit', { unit: 'toString' }, 'unit'],
    ['an unknown kind', { kind: 'constructor' }, 'kind'],
    ['a weight with a diastolic value', { diastolicValue: 20 }, 'diastolicValue'],
    ['half a blood pressure', { ...bloodPressure, diastolicValue: null }, 'diastolicValue'],
    [
      'a reversed blood pressure',
      { ...bloodPressure, value: 66, diastolicValue: 104 },
      'diastolicValue',
    ],
  ])('rejects %s', (_name, fields, path) => {
    const result = validateInput(measurementSchema, buildMeasurement(fields));

    expect(result.description).toContain(`path="${path}"`);
  });
});
