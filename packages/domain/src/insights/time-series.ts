import { getDatePosition, type ChartPoint } from './chart.ts';
import { groupBy } from '../arrays/group-by.ts';
import {
  addDays,
  countDaysBetween,
  getDayOfWeek,
  getEarlierDate,
  getEndOfMonth,
  getStartOfMonth,
  type DateRange,
} from '../time/dates.ts';
import { formatDateRange, formatMonthAndDay, getMonthName } from '../time/format.ts';

const MAXIMUM_DAILY_DAY_COUNT = 45;
const MAXIMUM_WEEKLY_DAY_COUNT = 200;

export type Interval = 'day' | 'week' | 'month';

export interface IntervalSummary {
  value: number;
  text: string;
}

export function getInterval(range: DateRange): Interval {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  if (dayCount <= MAXIMUM_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAXIMUM_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** A week starts on Monday. */
function getIntervalStartDate(date: string, interval: Interval): string {
  if (interval === 'day') return date;
  return interval === 'week' ? addDays(date, 1 - getDayOfWeek(date)) : getStartOfMonth(date);
}

function getIntervalEndDate(date: string, interval: Interval): string {
  if (interval === 'day') return date;
  return interval === 'week' ? addDays(date, 7 - getDayOfWeek(date)) : getEndOfMonth(date);
}

/** The first and the last interval are cut to `range`. */
function listIntervalRanges(range: DateRange, interval: Interval): DateRange[] {
  const ranges: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const endDate = getEarlierDate(getIntervalEndDate(startDate, interval), range.endDate);
    ranges.push({ startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return ranges;
}

export function formatAxisDate(date: string, interval: Interval): string {
  if (interval !== 'month') return formatMonthAndDay(date);
  return `${getMonthName(date).slice(0, 3)} ${date.slice(0, 4)}`;
}

/**
 * Returns one point for each day, week or month of `range`. `summarizeItems` receives the items of
 * one interval, and returns null to leave a gap.
 */
export function listTimeSeriesPoints<Item extends { date: string }>(
  items: Item[],
  range: DateRange,
  summarizeItems: (items: Item[]) => IntervalSummary | null,
): ChartPoint[] {
  const interval = getInterval(range);
  const getStartDate = (date: string): string => getIntervalStartDate(date, interval);
  const axisRange = {
    startDate: getStartDate(range.startDate),
    endDate: getStartDate(range.endDate),
  };
  const itemsByStartDate = groupBy(items, (item) => getStartDate(item.date));

  return listIntervalRanges(range, interval).map((intervalRange) => {
    const intervalStartDate = getStartDate(intervalRange.startDate);
    const summary = summarizeItems(itemsByStartDate.get(intervalStartDate) ?? []);
    return {
      position: getDatePosition(intervalStartDate, axisRange),
      values: summary ? [summary.value] : [],
      axisLabel: formatAxisDate(intervalRange.startDate, interval),
      description: `${formatDateRange(intervalRange)}: ${summary?.text ?? 'no data'}`,
    };
  });
}
