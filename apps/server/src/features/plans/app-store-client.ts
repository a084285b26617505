import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { STORE_TIMEOUT_MS } from './billing-provider.ts';

/** The library skips signature verification in its other two environments. */
export type AppStoreEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const BASE_URLS: Record<AppStoreEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreClientOptions {
  bundleId: string;
  /** This and the next two fields describe an In-App Purchase key of App Store Connect. */
  issuerId: string;
  keyId: string;
  privateKey: string;
  connectionOptions?: { baseUrls?: Record<AppStoreEnvironment, string>; timeoutMs?: number };
}

/** Adds a timeout, which Apple's client lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  readonly #baseUrl: string;
  readonly #timeoutMs: number;

  constructor(options: AppStoreClientOptions, environment: AppStoreEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    const { baseUrls = BASE_URLS, timeoutMs = STORE_TIMEOUT_MS } = options.connectionOptions ?? {};
    this.#baseUrl = baseUrls[environment];
    this.#timeoutMs = timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.#baseUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: this.#timeoutMs });
  }
}
