import {
  addDays,
  addMonths,
  getMonthRange,
  getStartOfMonth,
  type DateRange,
} from '@care/domain/time/dates';
import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { parse } from 'chrono-node/en';

const MAXIMUM_RANGE_COUNT = 3;

/** The first month and the length in months. Winter belongs to the year in which it starts. */
const SEASONS: Record<string, { month: string; monthCount: number }> = {
  spring: { month: '03', monthCount: 3 },
  summer: { month: '06', monthCount: 3 },
  fall: { month: '09', monthCount: 3 },
  autumn: { month: '09', monthCount: 3 },
  winter: { month: '12', monthCount: 3 },
  christmas: { month: '12', monthCount: 1 },
};
// chrono-node parses neither seasons nor a year on its own.
const SEASON_PATTERN = new RegExp(
  `\\b(last|this|the|in|over|since|at) (${Object.keys(SEASONS).join('|')})\\b(?: (?:of )?(20\\d\\d))?`,
  'gi',
);
const YEAR_PATTERN = /\b20\d\d\b/g;

interface DateMention extends DateRange {
  index: number;
  text: string;
}

/** chrono-node picks the nearest occurrence of a date without a year; a record holds only the past. */
function getPastDate(components: ParsedComponents, latestDate: string): string {
  const date = (['year', 'month', 'day'] as const)
    .map((unit) => String(components.get(unit)).padStart(2, '0'))
    .join('-');
  if (date <= latestDate || components.isCertain('year')) return date;
  return components.isCertain('month') ? addMonths(date, -12) : addDays(date, -7);
}

/** Returns the day, the month or the year that `components` name. */
function getNamedRange(components: ParsedComponents, latestDate: string): DateRange {
  const date = getPastDate(components, latestDate);
  if (components.isCertain('day') || components.isCertain('weekday'))
    return { startDate: date, endDate: date };
  if (components.isCertain('month')) return getMonthRange(date);
  return getMonthRange(`${date.slice(0, 4)}-01-01`, 12);
}

function getParsedRange(
  { start, end, text, index }: ParsedResult,
  question: string,
  today: string,
): DateRange {
  const date = getPastDate(start, today);
  if (/weeks? ago/i.test(text)) return { startDate: addDays(date, -4), endDate: addDays(date, 4) };
  if (/\b(?:past|week|weeks|days|months|years)\b(?! ago)/i.test(text))
    return { startDate: date, endDate: today };
  if (/weekend/i.test(text)) return { startDate: addDays(date, -1), endDate: addDays(date, 1) };

  // In March, "last March" means the year before.
  const isLast = /\blast $/i.test(question.slice(0, index));
  const endRange = getNamedRange(
    end ?? start,
    isLast ? addDays(getStartOfMonth(today), -1) : today,
  );
  return {
    startDate: getNamedRange(start, endRange.startDate).startDate,
    endDate: endRange.endDate,
  };
}

function isDateMention({ start, end, text }: ParsedResult): boolean {
  const isTimeOnly =
    start.isCertain('hour') && !start.isCertain('day') && !start.isCertain('weekday');
  const isOrdinaryWord = /^(?:sat|sun|mar|wed|now|morning|afternoon|evening|night|noon)$/.test(
    text,
  );
  const hasPlausibleYear = [start, end ?? start].every((components) =>
    /^20\d\d$/.test(String(components.get('year'))),
  );
  const hasDateUnit =
    /week/i.test(text) ||
    (['year', 'month', 'weekday'] as const).some((unit) => start.isCertain(unit));
  return hasDateUnit && hasPlausibleYear && !isTimeOnly && !isOrdinaryWord;
}

function listParsedMentions(question: string, today: string): DateMention[] {
  // Noon in the process's zone, which is the zone of chrono-node's components.
  return parse(question, new Date(`${today}T12:00:00`))
    .filter(isDateMention)
    .map((result) => ({
      index: result.index,
      text: result.text,
      ...getParsedRange(result, question, today),
    }));
}

function listSeasonMentions(question: string, today: string): DateMention[] {
  return [...question.matchAll(SEASON_PATTERN)].flatMap(
    ({ 0: text, 1: modifier = '', 2: name = '', 3: year, index }) => {
      const season = SEASONS[name.toLowerCase()];
      if (!season) return [];
      const years = year ? [year] : [0, 1, 2].map((offset) => Number(today.slice(0, 4)) - offset);
      const range = years
        .map((startYear) => getMonthRange(`${startYear}-${season.month}-01`, season.monthCount))
        .find(({ startDate, endDate }) => (/last/i.test(modifier) ? endDate : startDate) <= today);
      return range
        ? { ...range, index: index + modifier.length + 1, text: text.slice(modifier.length + 1) }
        : [];
    },
  );
}

function listYearMentions(question: string, otherMentions: DateMention[]): DateMention[] {
  return [...question.matchAll(YEAR_PATTERN)]
    .filter(
      ({ index }) =>
        !otherMentions.some(
          (other) => other.index <= index && index < other.index + other.text.length,
        ),
    )
    .map(({ 0: year, index }) => ({ index, text: year, ...getMonthRange(`${year}-01-01`, 12) }));
}

/** Returns the past date ranges that the English `text` names, ending at `today` at the latest. */
export function findDateRanges(text: string, today: string): DateRange[] {
  // chrono-node reads "May" as a month only after "in".
  const question = text.replace(/\b(last|since|was|during) may\b(?! \d)/gi, '$1 in May');
  const mentions = [...listParsedMentions(question, today), ...listSeasonMentions(question, today)];

  return [...mentions, ...listYearMentions(question, mentions)]
    .map(({ startDate, endDate, index }) => {
      const isOpenEnded = /\bsince (?:last |in )*$/i.test(question.slice(0, index));
      return { startDate, endDate: isOpenEnded || endDate > today ? today : endDate };
    })
    .filter(({ startDate, endDate }) => startDate <= endDate)
    .slice(0, MAXIMUM_RANGE_COUNT);
}
