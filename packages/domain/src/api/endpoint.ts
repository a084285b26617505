import type { InferType, Schema } from 'yup';

/** Carries the type of a response body. It has no content at run time. */
export interface ResponseDeclaration<Body> {
  readonly body?: Body;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /**
   * - `user`: requires an access token and passes the region check.
   * - `anonymous`: passes the region check.
   * - `unrestricted`: requires neither.
   */
  access: 'user' | 'anonymous' | 'unrestricted';
  params?: Schema;
  query?: Schema;
  body?: Schema;
  /** Without a declared response, the endpoint answers 204. */
  response?: ResponseDeclaration<unknown>;
  /** Overrides the server's default of 64 KiB. */
  maximumBodyBytes?: number;
  /** Overrides the app's default of 10 s. */
  timeoutMs?: number;
}

/** The `params`, `query` and `body` that `Definition` declares. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in keyof Definition & ('params' | 'query' | 'body')]: Definition[Part] extends Schema
    ? InferType<Definition[Part]>
    : never;
};

export type EndpointResponse<Definition extends Endpoint> = Definition extends {
  response: ResponseDeclaration<infer Body>;
}
  ? Body
  : void;

export function declareResponse<Body>(): ResponseDeclaration<Body> {
  return {};
}

/** Replaces each `:name` in the endpoint's path, and appends the query string. */
export function buildRequestPath(
  endpoint: Endpoint,
  input: { params?: object; query?: object },
): string {
  const params = new Map<string, unknown>(Object.entries(input.params ?? {}));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const queryString = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
