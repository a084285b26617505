import { CHANGES_PATH } from '@care/domain/sync/endpoints';

import { getBackoffMs } from './backoff.ts';

/** The WebSocket on which the server says to sync. */
export class ChangeSocket {
  readonly #url: string;
  readonly #requestSync: () => void;
  #socket: WebSocket | null = null;
  #failureCount = 0;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(apiUrl: string, requestSync: () => void) {
    this.#url = apiUrl.replace(/^http/, 'ws') + CHANGES_PATH;
    this.#requestSync = requestSync;
  }

  /** Does nothing while a socket is open or opening. */
  connect(accessToken: string): void {
    if (this.#socket) return;
    clearTimeout(this.#retryTimer);

    this.#socket = new WebSocket(this.#url, ['bearer', accessToken]);
    this.#socket.onmessage = this.#requestSync;
    this.#socket.onopen = () => {
      this.#failureCount = 0;
      // Covers the changes between the last sync and now.
      this.#requestSync();
    };
    this.#socket.onclose = () => {
      this.#socket = null;
      // The sync refreshes the access token, and then calls connect.
      this.#retryTimer = setTimeout(this.#requestSync, getBackoffMs(this.#failureCount++));
    };
  }

  disconnect(): void {
    clearTimeout(this.#retryTimer);
    if (!this.#socket) return;
    this.#socket.onclose = null;
    this.#socket.close();
    this.#socket = null;
  }
}
