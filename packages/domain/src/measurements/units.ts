export const MEASUREMENT_KINDS = ['weight', 'height', 'pulse', 'bloodPressure'] as const;
export const MEASUREMENT_UNITS = ['kg', 'lb', 'cm', 'in', 'bpm', 'mmHg'] as const;

export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];
export type MeasurementUnit = (typeof MEASUREMENT_UNITS)[number];

/** The metric unit is first. */
export const unitsByKind: Record<MeasurementKind, [MeasurementUnit, ...MeasurementUnit[]]> = {
  weight: ['kg', 'lb'],
  height: ['cm', 'in'],
  pulse: ['bpm'],
  bloodPressure: ['mmHg'],
};

const metricFactors: Record<MeasurementUnit, number> = {
  kg: 1,
  lb: 0.45359237,
  cm: 1,
  in: 2.54,
  bpm: 1,
  mmHg: 1,
};

/** Both units must belong to one kind. */
export function convertValue(
  value: number,
  sourceUnit: MeasurementUnit,
  targetUnit: MeasurementUnit,
): number {
  return value * (metricFactors[sourceUnit] / metricFactors[targetUnit]);
}
