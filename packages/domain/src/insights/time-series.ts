import { getDatePosition, type ChartPoint } from './chart.ts';
import { groupBy } from '../arrays/group-by.ts';
import {
  addDays,
  countDaysBetween,
  getDayOfWeek,
  getStartOfMonth,
  listDates,
  type DateRange,
} from '../time/dates.ts';
import { formatDateRange, formatMonthAndDay, getMonthName } from '../time/format.ts';

const MAXIMUM_DAILY_DAY_COUNT = 45;
const MAXIMUM_WEEKLY_DAY_COUNT = 200;

export type Interval = 'day' | 'week' | 'month';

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
  summarizeItems: (items: Item[]) => { value: number; text: string } | null,
): ChartPoint[] {
  const interval = getInterval(range);
  const getStartDate = (date: string): string => getIntervalStartDate(date, interval);
  const axisRange = {
    startDate: getStartDate(range.startDate),
    endDate: getStartDate(range.endDate),
  };
  const itemsByDate = groupBy(items, (item) => item.date);

  return [...groupBy(listDates(range), getStartDate)].map(([intervalStartDate, dates]) => {
    const [startDate] = dates;
    const dateText = formatDateRange({ startDate, endDate: dates.at(-1) ?? startDate });
    const summary = summarizeItems(dates.flatMap((date) => itemsByDate.get(date) ?? []));
    return {
      position: getDatePosition(intervalStartDate, axisRange),
      values: summary ? [summary.value] : [],
      axisLabel: formatAxisDate(startDate, interval),
      description: `${dateText}: ${summary?.text ?? 'no data'}`,
    };
  });
}
