import { describe, expect, test } from 'vitest';

import { formatMeasurement } from './labels.ts';
import { getCommonUnit, getMeasurementChart, listSeries } from './measurement-series.ts';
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

describe('weights of 66 lb and 29.5 kg', () => {
  const series = listSeries(
    [
      buildMeasurement({ value: 29.5, unit: 'kg', measuredDate: '2027-02-01' }),
      buildMeasurement({ value: 66, unit: 'lb', measuredDate: '2027-01-01' }),
      buildMeasurement(bloodPressure),
    ],
    'weight',
  );

  test('share one axis in kilograms', () => {
    const { points } = getMeasurementChart(series, getCommonUnit(series, 'weight'));

    expect(points.flatMap((point) => point.values)).toEqual([29.9, 29.5]);
  });

  test('can share one axis in pounds', () => {
    const { points } = getMeasurementChart(series, 'lb');

    expect(points.flatMap((point) => point.values)).toEqual([66, 65]);
  });

  test('each keep their unit in the list', () => {
    expect(series.map(formatMeasurement)).toEqual(['66 lb', '29.5 kg']);
  });
});

test('weights that are all in pounds are charted in pounds', () => {
  expect(getCommonUnit([buildMeasurement({ value: 66, unit: 'lb' })], 'weight')).toBe('lb');
});

test('points are spaced by date, not by index', () => {
  const series = ['2027-02-01', '2027-02-02', '2027-02-11'].map((measuredDate) =>
    buildMeasurement({ measuredDate }),
  );

  const { points } = getMeasurementChart(series, 'kg');

  expect(points.map((point) => point.position)).toEqual([0, 0.1, 1]);
});

test('blood pressure is charted as two lines', () => {
  const { points } = getMeasurementChart([buildMeasurement(bloodPressure)], 'mmHg');

  expect(points).toMatchObject([{ values: [104, 66], description: 'Feb 1, 2027: 104/66 mmHg' }]);
});
