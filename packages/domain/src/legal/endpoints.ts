import type { Endpoint } from '../api/endpoint.ts';

export const legalEndpoints = {} satisfies Record<string, Endpoint>;
