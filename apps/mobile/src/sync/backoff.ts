import { MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';

/** Exponential up to a minute, with jitter so that devices do not retry together. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MINUTE_MS) * (0.5 + Math.random() / 2);
}
