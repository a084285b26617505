import { planLimits, type Plan } from '../plans/plan.ts';
import { addDays, addMonths, type DateRange } from '../time/dates.ts';

export const RANGE_KEYS = ['7days', '30days', '3months', '1year', 'all'] as const;

export type RangeKey = (typeof RANGE_KEYS)[number];

export const DEFAULT_RANGE_KEY: RangeKey = '30days';

export const rangeLabels: Record<RangeKey, string> = {
  '7days': '7 days',
  '30days': '30 days',
  '3months': '3 months',
  '1year': '1 year',
  all: 'All',
};

export function isRangeInPlan(rangeKey: RangeKey, plan: Plan): boolean {
  const isLongRange = rangeKey === '1year' || rangeKey === 'all';
  return !isLongRange || planLimits[plan].hasLongRangeInsights;
}

/** Every range ends today. `all` starts at `firstRecordDate`, and covers at least 7 days. */
export function getInsightRange(
  rangeKey: RangeKey,
  today: string,
  firstRecordDate = today,
): DateRange {
  const weekStartDate = addDays(today, -6);
  const startDates: Record<RangeKey, string> = {
    '7days': weekStartDate,
    '30days': addDays(today, -29),
    '3months': addDays(addMonths(today, -3), 1),
    '1year': addDays(addMonths(today, -12), 1),
    all: firstRecordDate < weekStartDate ? firstRecordDate : weekStartDate,
  };
  return { startDate: startDates[rangeKey], endDate: today };
}
