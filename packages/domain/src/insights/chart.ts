import { countDaysBetween, type DateRange } from '../time/dates.ts';

export interface ChartPoint {
  /** From 0 at the left edge to 1 at the right. */
  position: number;
  /** One value for each line, or none where the chart has a gap. */
  values: number[];
  /** The short date on the axis. */
  axisLabel: string;
  /** The date and the values, in words. */
  description: string;
}

/** What the app and the PDF both draw. */
export interface Chart {
  /** Oldest first. */
  points: ChartPoint[];
  /** Ascending. The first and the last are the ends of the value axis. */
  valueTicks: number[];
}

const MAXIMUM_INTERVAL_COUNT = 4;

export function hasValues({ points }: Chart): boolean {
  return points.some((point) => point.values.length > 0);
}

/** Returns whole, evenly spaced ticks that enclose `values`. */
export function getValueTicks(values: number[]): number[] {
  if (values.length === 0) return [0, 1];

  const minimum = Math.floor(Math.min(...values));
  const maximum = Math.max(Math.ceil(Math.max(...values)), minimum + 2);
  const minimumStep = (maximum - minimum) / MAXIMUM_INTERVAL_COUNT;
  const step = [1, 2, 5, 10, 20, 50].find((candidate) => candidate >= minimumStep) ?? 100;
  const firstTick = Math.floor(minimum / step) * step;
  const tickCount = Math.ceil((maximum - firstTick) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => firstTick + index * step);
}

/** Returns 0 for the top of the value axis and 1 for its bottom. */
export function getValuePosition({ valueTicks }: Chart, value: number): number {
  const maximum = Math.max(...valueTicks);
  return (maximum - value) / (maximum - Math.min(...valueTicks));
}

/** Centres the only date of a one-day range. */
export function getDatePosition(date: string, { startDate, endDate }: DateRange): number {
  if (startDate === endDate) return 0.5;
  return countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
}

export function findNearestPointIndex({ points }: Chart, position: number): number {
  const distances = points.map((point) => Math.abs(point.position - position));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the points that the date axis labels: both ends, and one near the centre if any. */
export function listLabelledPoints(chart: Chart): ChartPoint[] {
  const indexes = new Set([0, 0.5, 1].map((position) => findNearestPointIndex(chart, position)));
  return chart.points.filter(
    ({ position }, index) =>
      indexes.has(index) && (position === 0 || position === 1 || Math.abs(position - 0.5) < 0.1),
  );
}
