import type { Endpoint } from '../api/endpoint.ts';

export const passkeyEndpoints = {} satisfies Record<string, Endpoint>;
