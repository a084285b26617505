import type { Endpoint } from '../api/endpoint.ts';

export const deletionEndpoints = {} satisfies Record<string, Endpoint>;
