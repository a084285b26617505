import type { Endpoint } from '../api/endpoint.ts';

export const documentEndpoints = {} satisfies Record<string, Endpoint>;
