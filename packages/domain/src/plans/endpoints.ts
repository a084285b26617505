import type { Endpoint } from '../api/endpoint.ts';

export const planEndpoints = {} satisfies Record<string, Endpoint>;
