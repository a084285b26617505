// Canadian English date text. Intl's en-CA output differs between iOS, Android and Node.
import { countDaysBetween, getAge, getDayOfMonth, getDayOfWeek, type DateRange } from './dates.ts';
import { getLocalDate, getLocalDateTime } from './time-zones.ts';
import { formatCount } from '../text/format-count.ts';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** `dayOfWeek` is 1 for Monday through 7 for Sunday. */
export function getWeekdayName(dayOfWeek: number): string {
  return WEEKDAY_NAMES[dayOfWeek - 1] ?? '';
}

/** Returns "Mon" for 1 through "Sun" for 7. */
export function getShortWeekdayName(dayOfWeek: number): string {
  return getWeekdayName(dayOfWeek).slice(0, 3);
}

/** Formats "19:05" as "7:05 p.m." */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

/** Formats "2027-02-01" as "Feb 1". */
export function formatMonthAndDay(date: string): string {
  return `${getMonthName(date).slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** Formats "2027-02-01" as "Mon, Feb 1". */
export function formatWeekdayAndDate(date: string): string {
  return `${getShortWeekdayName(getDayOfWeek(date))}, ${formatMonthAndDay(date)}`;
}

/** Formats "2027-02-01" as "Feb 1, 2027". */
export function formatDate(date: string): string {
  return `${formatMonthAndDay(date)}, ${date.slice(0, 4)}`;
}

/** Returns, for example, "Feb 1 to Feb 28, 2027", or one date if both ends are equal. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(endDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const startText = isSameYear ? formatMonthAndDay(startDate) : formatDate(startDate);
  return `${startText} to ${formatDate(endDate)}`;
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon, Feb 1" or, in another year, "Feb 1, 2026". */
export function formatRelativeDate(date: string, today: string): string {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
  if (relativeName) return relativeName;
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return formatWeekdayAndDate(date);
}

/** Returns, for example, "Today, 7:05 p.m." */
export function formatInstant(instant: Date | string, timeZone: string, now: Date): string {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return `${formatRelativeDate(date, getLocalDate(now, timeZone))}, ${formatTime(time)}`;
}

/** Returns "18 months old" below two years, and "8 years old" from then on. */
export function formatAge(birthDate: string, date: string): string {
  const { years, months } = getAge(birthDate, date);
  if (years >= 2) return `${years} years old`;
  return `${formatCount(years * 12 + months, 'month')} old`;
}

/** Formats "America/Thunder_Bay" as "Thunder Bay time". */
export function getTimeZoneLabel(timeZone: string): string {
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}
