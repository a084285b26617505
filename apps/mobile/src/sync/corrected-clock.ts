import type { Clock } from '@care/domain/time/clock';
import { addMilliseconds } from '@care/domain/time/durations';

import type { Database } from '../database/database.ts';
import { getSetting, setSetting, type Setting } from '../database/settings.ts';

interface ClockCorrection {
  offsetMs: number;
  lastServerTime: string;
}

const correctionSetting: Setting<ClockCorrection> = {
  key: 'clockCorrection',
  defaultValue: { offsetMs: 0, lastServerTime: new Date(0).toISOString() },
};

/** The device's clock, shifted by its last measured difference from the server's. */
export class CorrectedClock implements Clock {
  readonly #deviceClock: Clock;
  #correction: ClockCorrection;

  constructor(deviceClock: Clock, correction: ClockCorrection) {
    this.#deviceClock = deviceClock;
    this.#correction = correction;
  }

  get lastServerTime(): string {
    return this.#correction.lastServerTime;
  }

  getTime(): Date {
    return addMilliseconds(this.#deviceClock.getTime(), this.#correction.offsetMs);
  }

  /**
   * The server read `serverTime` between `requestedAt` and now, so the clock moves only if that
   * interval misses it. The interval is hours long if the app was suspended during the request.
   */
  async recordServerTime(database: Database, serverTime: string, requestedAt: Date): Promise<void> {
    const serverMs = Date.parse(serverTime);
    const nearestMs = Math.min(Math.max(serverMs, requestedAt.getTime()), this.getTime().getTime());
    const offsetMs = this.#correction.offsetMs + serverMs - nearestMs;
    this.#correction = { offsetMs, lastServerTime: serverTime };
    await setSetting(database, correctionSetting, this.#correction);
  }
}

export async function loadCorrectedClock(
  database: Database,
  deviceClock: Clock,
): Promise<CorrectedClock> {
  return new CorrectedClock(deviceClock, await getSetting(database, correctionSetting));
}
