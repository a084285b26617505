// An HTTP client for demo data and tests. Unlike the app's client, it returns error responses.
import { buildRequestPath, type Endpoint, type EndpointResponse } from '@care/domain/api/endpoint';
import { endpoints } from '@care/domain/api/endpoints';
import type { SessionTokens } from '@care/domain/auth/endpoints';
import type { Child, ChildProfile } from '@care/domain/children/child';
import type { SyncManifest } from '@care/domain/children/endpoints';
import type {
  CollectionName,
  PushedRecord,
  WritableCollectionName,
} from '@care/domain/sync/collections';
import {
  getPullEndpoint,
  getPushEndpoint,
  MAXIMUM_PUSH_RECORD_COUNT,
  type PullResponse,
  type PushResult,
} from '@care/domain/sync/endpoints';
import { ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';

export interface SignedInAccount extends SessionTokens {
  email: string;
  deviceId: string;
}

interface RequestInput {
  params?: object;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

interface ApiResponse<Body> {
  statusCode: number;
  body: Body;
}

export async function sendRequest<Definition extends Endpoint>(
  serverUrl: string,
  endpoint: Definition,
  input: RequestInput = {},
): Promise<ApiResponse<EndpointResponse<Definition>>> {
  const response = await fetch(serverUrl + buildRequestPath(endpoint, input), {
    method: endpoint.method,
    headers: {
      ...(input.body !== undefined && { 'content-type': 'application/json' }),
      ...input.headers,
    },
    body: JSON.stringify(input.body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const body = await (isJson ? response.json() : response.text());
  return { statusCode: response.status, body: body as EndpointResponse<Definition> };
}

/** Returns the body of a successful response, and throws for any other. */
export function requireSuccess<Body>({ statusCode, body }: ApiResponse<Body>): Body {
  if (statusCode >= 400) throw new Error(`statusCode=${statusCode}: ${JSON.stringify(body)}`);
  return body;
}

export class ApiUser {
  readonly serverUrl: string;
  readonly userId: string;
  readonly deviceId: string;
  readonly email: string;
  tokens: SessionTokens;

  constructor(serverUrl: string, { email, deviceId, ...tokens }: SignedInAccount) {
    this.serverUrl = serverUrl;
    this.userId = tokens.userId;
    this.deviceId = deviceId;
    this.email = email;
    this.tokens = tokens;
  }

  /** Refreshes an expired access token once, so that a test can advance the clock. */
  async sendRequest<Definition extends Endpoint>(
    endpoint: Definition,
    input: RequestInput = {},
  ): Promise<ApiResponse<EndpointResponse<Definition>>> {
    const sendWithToken = (): Promise<ApiResponse<EndpointResponse<Definition>>> =>
      sendRequest(this.serverUrl, endpoint, {
        ...input,
        headers: { authorization: `Bearer ${this.tokens.accessToken}`, ...input.headers },
      });

    const response = await sendWithToken();
    if (response.statusCode !== 401) return response;

    const refreshResponse = await sendRequest(this.serverUrl, endpoints.refreshTokens, {
      body: this.tokens,
    });
    if (refreshResponse.statusCode !== 200) return response;
    this.tokens = refreshResponse.body;
    return sendWithToken();
  }

  async getManifest(): Promise<SyncManifest> {
    return requireSuccess(await this.sendRequest(endpoints.listChildren));
  }

  async createChild(profile: Partial<ChildProfile>): Promise<Child> {
    const body = { timeZone: ONTARIO_TIME_ZONE, diagnoses: [], ...profile };
    return requireSuccess(await this.sendRequest(endpoints.createChild, { body }));
  }

  pullRecords(
    collectionName: CollectionName,
    childId: string,
    query = {},
  ): Promise<ApiResponse<PullResponse>> {
    return this.sendRequest(getPullEndpoint(collectionName), { params: { childId }, query });
  }

  pushRecords(
    collectionName: WritableCollectionName,
    childId: string,
    records: unknown[],
  ): Promise<ApiResponse<{ results: PushResult[] }>> {
    return this.sendRequest(getPushEndpoint(collectionName), {
      params: { childId },
      body: { records },
    });
  }

  /** Pushes any number of records, and throws unless the server applies them all. */
  async seedRecords<Name extends WritableCollectionName>(
    collectionName: Name,
    childId: string,
    records: PushedRecord<Name>[],
  ): Promise<void> {
    for (let index = 0; index < records.length; index += MAXIMUM_PUSH_RECORD_COUNT) {
      const batch = records.slice(index, index + MAXIMUM_PUSH_RECORD_COUNT);
      const { results } = requireSuccess(await this.pushRecords(collectionName, childId, batch));
      const failure = results.find(({ status }) => status !== 'applied');
      if (failure)
        throw new Error(`A ${collectionName} record was not applied: ${JSON.stringify(failure)}`);
    }
  }
}
