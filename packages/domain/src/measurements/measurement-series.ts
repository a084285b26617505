import { formatMeasurement } from './labels.ts';
import type { Measurement } from './measurement.ts';
import { convertValue, unitsByKind, type MeasurementKind, type MeasurementUnit } from './units.ts';
import { getDatePosition, getValueTicks, type Chart } from '../insights/chart.ts';
import { roundToTenth } from '../insights/statistics.ts';
import { formatAxisDate, getInterval } from '../insights/time-series.ts';
import { formatDate } from '../time/format.ts';

/** Lists the measurements of `kind`, oldest first. */
export function listSeries<Item extends Measurement>(
  measurements: Item[],
  kind: MeasurementKind,
): Item[] {
  return measurements
    .filter((measurement) => measurement.kind === kind)
    .sort(
      (first, second) =>
        Date.parse(first.measuredDate) - Date.parse(second.measuredDate) ||
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
    );
}

/** Returns the unit that all of `series` use, or else the metric one. */
export function getCommonUnit(series: Measurement[], kind: MeasurementKind): MeasurementUnit {
  const units = unitsByKind[kind];
  return units.find((unit) => series.every((entry) => entry.unit === unit)) ?? units[0];
}

function getValueInUnit(measurement: Measurement, unit: MeasurementUnit): number {
  if (measurement.unit === unit) return measurement.value;
  return roundToTenth(convertValue(measurement.value, measurement.unit, unit));
}

/** Returns "29.5 kg" or, for a measurement entered in another unit, "29.9 kg (66 lb)". */
export function formatMeasurementInUnit(measurement: Measurement, unit: MeasurementUnit): string {
  const enteredText = formatMeasurement(measurement);
  if (measurement.unit === unit) return enteredText;
  return `${getValueInUnit(measurement, unit)} ${unit} (${enteredText})`;
}

/** Charts the result of `listSeries` on one axis in `unit`. Blood pressure has two lines. */
export function getMeasurementChart(series: Measurement[], unit: MeasurementUnit): Chart {
  const points = series.map((measurement) => {
    const { measuredDate, diastolicValue } = measurement;
    const range = {
      startDate: series[0]?.measuredDate ?? measuredDate,
      endDate: series.at(-1)?.measuredDate ?? measuredDate,
    };
    return {
      position: getDatePosition(measuredDate, range),
      values: [getValueInUnit(measurement, unit), diastolicValue].filter((value) => value !== null),
      axisLabel: formatAxisDate(measuredDate, getInterval(range)),
      description: `${formatDate(measuredDate)}: ${formatMeasurementInUnit(measurement, unit)}`,
    };
  });
  return { points, valueTicks: getValueTicks(points.flatMap((point) => point.values)) };
}
