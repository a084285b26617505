import type { Endpoint } from '../api/endpoint.ts';

export const membershipEndpoints = {} satisfies Record<string, Endpoint>;
