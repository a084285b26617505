import type { Endpoint, EndpointInput, EndpointResponse } from '@care/domain/api/endpoint';
import { endpoints } from '@care/domain/api/endpoints';
import type { SessionTokens } from '@care/domain/auth/endpoints';

import { hasErrorCode } from './request-error.ts';
import { sendRequest, type Transport } from './send-request.ts';

export interface TokenCallbacks {
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  /** Called when the server refuses the refresh token. */
  onSessionExpired?: () => void;
}

/** Sends requests as the signed-in user, and refreshes the access token when it expires. */
export class ApiClient {
  readonly #transport: Transport;
  readonly #callbacks: TokenCallbacks;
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

  async sendRequest<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): Promise<EndpointResponse<Definition>> {
    try {
      return await sendRequest(this.#transport, endpoint, input, this.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
    }

    this.#refreshInProgress ??= this.#refreshTokens();
    await this.#refreshInProgress;
    return sendRequest(this.#transport, endpoint, input, this.accessToken);
  }

  async #refreshTokens(): Promise<void> {
    try {
      const body = { refreshToken: this.#tokens.refreshToken };
      const tokens = await sendRequest(this.#transport, endpoints.refreshTokens, { body });
      // Stored before use: using the new refresh token invalidates the stored one.
      await this.#callbacks.saveTokens(tokens);
      this.#tokens = tokens;
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED')) this.#callbacks.onSessionExpired?.();
      throw error;
    } finally {
      this.#refreshInProgress = null;
    }
  }
}
