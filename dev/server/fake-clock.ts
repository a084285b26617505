import type { Clock } from '@care/domain/time/clock';

/** Runs at normal speed from the time that was last set. */
export class FakeClock implements Clock {
  #offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  setTime(time: Date | string): void {
    this.#offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.#offsetMs += durationMs;
  }
}
