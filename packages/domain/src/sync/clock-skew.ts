import { MINUTE_MS } from '../time/durations.ts';

const MAXIMUM_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Whether the server rejects `updatedAt` as CLOCK_SKEW. */
export function hasClockSkew(updatedAt: string, now: Date): boolean {
  return Date.parse(updatedAt) - now.getTime() > MAXIMUM_CLOCK_SKEW_MS;
}
