import { addDays, getDayOfWeek, isDateInRange, type DateRange } from '../time/dates.ts';

export interface PublicHoliday {
  name: string;
  date: string;
}

function getMondayOnOrAfter(date: string): string {
  return addDays(date, (8 - getDayOfWeek(date)) % 7);
}

/** The Gregorian computus: the first Sunday after the ecclesiastical full moon of spring. */
function getEasterSunday(year: number): string {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const offset = (19 * metonicYear + 15 + solarCorrection - lunarCorrection) % 30;
  const isMovedBack = offset === 29 || (offset === 28 && metonicYear > 10);

  const fullMoonDate = addDays(`${year}-03-21`, isMovedBack ? offset - 1 : offset);
  return addDays(fullMoonDate, 7 - (getDayOfWeek(fullMoonDate) % 7));
}

function listHolidaysOfYear(year: number): PublicHoliday[] {
  return [
    { name: "New Year's Day", date: `${year}-01-01` },
    { name: 'Family Day', date: getMondayOnOrAfter(`${year}-02-15`) },
    { name: 'Good Friday', date: addDays(getEasterSunday(year), -2) },
    { name: 'Victoria Day', date: getMondayOnOrAfter(`${year}-05-18`) },
    { name: 'Canada Day', date: `${year}-07-01` },
    { name: 'Labour Day', date: getMondayOnOrAfter(`${year}-09-01`) },
    { name: 'Thanksgiving', date: getMondayOnOrAfter(`${year}-10-08`) },
    { name: 'Christmas Day', date: `${year}-12-25` },
    { name: 'Boxing Day', date: `${year}-12-26` },
  ];
}

/** Lists Ontario's public holidays in the range, in order. */
export function listPublicHolidays({ startDate, endDate }: DateRange): PublicHoliday[] {
  const holidays: PublicHoliday[] = [];
  for (let year = Number(startDate.slice(0, 4)); year <= Number(endDate.slice(0, 4)); year += 1) {
    holidays.push(...listHolidaysOfYear(year));
  }
  return holidays.filter(({ date }) => isDateInRange(date, { startDate, endDate }));
}
