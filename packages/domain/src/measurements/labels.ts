import type { Measurement } from './measurement.ts';
import type { MeasurementKind, MeasurementUnit } from './units.ts';

export const measurementKindLabels: Record<MeasurementKind, string> = {
  weight: 'Weight',
  height: 'Height',
  pulse: 'Pulse',
  bloodPressure: 'Blood pressure',
};

export const unitNames: Record<MeasurementUnit, string> = {
  kg: 'kilograms',
  lb: 'pounds',
  cm: 'centimetres',
  in: 'inches',
  bpm: 'beats per minute',
  mmHg: 'mmHg',
};

/** Returns, for example, "66 lb" or "104/66 mmHg". */
export function formatMeasurement({
  value,
  diastolicValue,
  unit,
}: Pick<Measurement, 'value' | 'diastolicValue' | 'unit'>): string {
  return diastolicValue === null ? `${value} ${unit}` : `${value}/${diastolicValue} ${unit}`;
}
