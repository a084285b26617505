import { addMonths, getYearMonth } from '../time/dates.ts';
import { getLocalDate, ONTARIO_TIME_ZONE } from '../time/time-zones.ts';

/** One owner's use of the monthly quota, which all of their children and members share. */
export interface AiUsage {
  requestCount: number;
  maximumRequestCount: number;
  resetDate: string;
}

/** Returns "YYYY-MM". Quota months follow Ontario's clock, whatever the child's time zone. */
export function getQuotaMonth(now: Date): string {
  return getYearMonth(getLocalDate(now, ONTARIO_TIME_ZONE));
}

export function getQuotaResetDate(now: Date): string {
  return addMonths(`${getQuotaMonth(now)}-01`, 1);
}
