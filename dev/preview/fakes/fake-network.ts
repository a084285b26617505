import type { Network } from '@care/mobile/src/services/network.ts';

export class FakeNetwork implements Network {
  /** Each request that was attempted, as "METHOD /path". */
  readonly requests: string[] = [];
  /** A test replaces this to delay a request, lose its response or answer it. */
  interceptRequest = (_request: string, sendRequest: () => Promise<Response>): Promise<Response> =>
    sendRequest();

  readonly #listeners = new Set<(isConnected: boolean) => void>();
  #isConnected = true;

  fetch(url: string, init: RequestInit): Promise<Response> {
    const request = `${init.method ?? 'GET'} ${new URL(url).pathname}`;
    this.requests.push(request);
    if (!this.#isConnected) return Promise.reject(new TypeError('Network request failed'));
    return this.interceptRequest(request, () => fetch(url, init));
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.#isConnected = isConnected;
    for (const listener of this.#listeners) listener(isConnected);
  }
}
