import { describe, expect, test } from 'vitest';

import { formatMeasurement } from './labels.ts';
import { getCommonUnit, getMeasurementChart, listSeries } from './measurement-series.ts';
import { buildMeasurement } from '../../test/build-measurement.ts';

const bloodPressure = { kind: 'bloodPressure', unit: 'mmHg', value: 104, diastolicValue: 66 };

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
