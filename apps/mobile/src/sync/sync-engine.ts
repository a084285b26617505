import type { RegionBlockReason } from '@care/domain/api/errors';
import { MINUTE_MS } from '@care/domain/time/durations';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackoffMs } from './backoff.ts';
import { ChangeSocket } from './change-socket.ts';
import type { PullProgress } from './pull.ts';
import { runSync } from './run-sync.ts';
import { SerialRunner } from './serial-runner.ts';
import type { SyncContext } from './sync-context.ts';
import { hasErrorCode } from '../api/request-error.ts';
import type { Transport } from '../api/send-request.ts';
import { getSetting, setSetting, type Setting } from '../database/settings.ts';

/** Bounds the delay after a lost change message or a half-open socket. */
const POLL_INTERVAL_MS = MINUTE_MS;

const lastSyncedAtSetting: Setting<string | null> = { key: 'lastSyncedAt', defaultValue: null };

export interface SyncStatus {
  /** False without a network, and after a sync that could not reach the server. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether the last sync failed, for any reason. */
  hasFailed: boolean;
  lastSyncedAt: string | null;
  regionBlockReason: RegionBlockReason | null;
  pullProgress: PullProgress | null;
}

interface SyncCallbacks {
  onSyncEnd: () => void;
  onSyncError: (error: unknown) => void;
}

/** Decides when to sync, and publishes the outcome in `status`. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    hasFailed: false,
    lastSyncedAt: null,
    regionBlockReason: null,
    pullProgress: null,
  }));

  readonly #context: SyncContext;
  readonly #callbacks: SyncCallbacks;
  readonly #runner = new SerialRunner(() => this.#runSync());
  readonly #socket: ChangeSocket;
  readonly #unsubscribeFromNetwork: () => void;
  #failureCount = 0;
  #nextSyncTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SyncContext, { apiUrl, network }: Transport, callbacks: SyncCallbacks) {
    this.#context = context;
    this.#callbacks = callbacks;
    this.#socket = new ChangeSocket(apiUrl, () => void this.requestSync());
    this.#unsubscribeFromNetwork = network.subscribe((isConnected) => {
      // A socket does not survive a change of network.
      this.#socket.disconnect();
      if (!isConnected) this.status.setState({ isOnline: false });
      void this.requestSync();
    });
  }

  async start(): Promise<void> {
    this.status.setState({
      lastSyncedAt: await getSetting(this.#context.database, lastSyncedAtSetting),
    });
    void this.requestSync();
  }

  /** Resolves at the end of a sync that starts after this call, whether or not it succeeds. */
  requestSync(): Promise<void> {
    return this.#runner.requestRun();
  }

  async stop(): Promise<void> {
    this.#unsubscribeFromNetwork();
    await this.#runner.stop();
    clearTimeout(this.#nextSyncTimer);
    this.#socket.disconnect();
  }

  async #runSync(): Promise<void> {
    clearTimeout(this.#nextSyncTimer);
    this.status.setState({ isSyncing: true });
    try {
      await runSync(this.#context, (pullProgress) => this.status.setState({ pullProgress }));
      await this.#recordSuccess();
    } catch (error) {
      this.#recordFailure(error);
    }
    this.status.setState({ isSyncing: false, pullProgress: null });

    const delayMs = this.#failureCount === 0 ? POLL_INTERVAL_MS : getBackoffMs(this.#failureCount);
    this.#nextSyncTimer = setTimeout(() => void this.requestSync(), delayMs);
    this.#callbacks.onSyncEnd();
  }

  async #recordSuccess(): Promise<void> {
    const { database, api, clock } = this.#context;
    const lastSyncedAt = clock.lastServerTime;
    await setSetting(database, lastSyncedAtSetting, lastSyncedAt);
    this.#failureCount = 0;
    this.status.setState({
      isOnline: true,
      hasFailed: false,
      regionBlockReason: null,
      lastSyncedAt,
    });
    this.#socket.connect(api.accessToken);
  }

  #recordFailure(error: unknown): void {
    this.#callbacks.onSyncError(error);
    this.#failureCount += 1;
    this.status.setState({
      isOnline: !hasErrorCode(
        error,
        'UNREACHABLE',
        'TIMEOUT',
        'REGION_BLOCKED',
        'SERVICE_UNAVAILABLE',
      ),
      hasFailed: true,
      regionBlockReason: hasErrorCode(error, 'REGION_BLOCKED') ? (error.reason ?? null) : null,
    });
  }
}
