import type { Endpoint, EndpointInput, EndpointResponse } from '@care/domain/api/endpoint';
import { endpoints } from '@care/domain/api/endpoints';
import type { SessionTokens } from '@care/domain/auth/endpoints';

import { hasErrorCode, type RequestError } from './request-error.ts';
import { sendRequest, type Transport } from './send-request.ts';

export interface TokenCallbacks {
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  getSyncEpoch?: () => Promise<string | null>;
  onRefreshRefused?: (error: RequestError) => void;
}

/** Sends requests as the signed-in user, and refreshes the access token when it expires. */
export class ApiClient {
  readonly #transport: Transport;
  readonly #callbacks: TokenCallbacks;
  readonly #abortController = new AbortController();
  #tokens: SessionTokens;
  #refreshInProgress: Promise<void> | null = null;

  constructor(transport: Transport, tokens: SessionTokens, callbacks: TokenCallbacks) {
    this.#transport = transport;
    this.#tokens = tokens;
    this.#callbacks = callbacks;
  }

  get accessToken(): string {
    return this.#tokens.accessToken;
  }

  /** Aborts when the session ends. Pass it to a file transfer that outlasts its screen. */
  get abortSignal(): AbortSignal {
    return this.#abortController.signal;
  }

  async sendRequest<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): Promise<EndpointResponse<Definition>> {
    const sendWithToken = (): Promise<EndpointResponse<Definition>> =>
      sendRequest(this.#transport, endpoint, input, {
        accessToken: this.accessToken,
        abortSignal: this.abortSignal,
      });

    try {
      return await sendWithToken();
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
    }

    this.#refreshInProgress ??= this.#refreshTokens();
    await this.#refreshInProgress;
    return sendWithToken();
  }

  /** Fails the requests in progress, and every later one, as UNREACHABLE. */
  abortRequests(): void {
    this.#abortController.abort();
  }

  async #refreshTokens(): Promise<void> {
    try {
      const syncEpoch = (await this.#callbacks.getSyncEpoch?.()) ?? null;
      const body = { refreshToken: this.#tokens.refreshToken, syncEpoch };
      const tokens = await sendRequest(this.#transport, endpoints.refreshTokens, { body });
      // Stored before use: using the new refresh token invalidates the stored one.
      await this.#callbacks.saveTokens(tokens);
      this.#tokens = tokens;
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED', 'SESSION_ENDED'))
        this.#callbacks.onRefreshRefused?.(error);
      throw error;
    } finally {
      this.#refreshInProgress = null;
    }
  }
}
