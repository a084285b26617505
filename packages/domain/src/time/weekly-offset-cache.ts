import { DAY_MS } from './durations.ts';

const WEEK_MS = 7 * DAY_MS;

/**
 * Wraps `getOffsetMs`, which returns a zone's UTC offset, for use on thousands of times. A zone
 * conversion is slow on Hermes, so a week that starts and ends with one offset reuses that offset.
 */
export function createWeeklyOffsetCache(
  getOffsetMs: (timeMs: number) => number,
): (timeMs: number) => number {
  const offsetsByWeekIndex = new Map<number, number>();

  function getWeekStartOffsetMs(weekIndex: number): number {
    const offsetMs = offsetsByWeekIndex.get(weekIndex) ?? getOffsetMs(weekIndex * WEEK_MS);
    offsetsByWeekIndex.set(weekIndex, offsetMs);
    return offsetMs;
  }

  return (timeMs) => {
    const weekIndex = Math.floor(timeMs / WEEK_MS);
    const offsetMs = getWeekStartOffsetMs(weekIndex);
    return offsetMs === getWeekStartOffsetMs(weekIndex + 1) ? offsetMs : getOffsetMs(timeMs);
  };
}
