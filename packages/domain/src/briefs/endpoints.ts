import type { Endpoint } from '../api/endpoint.ts';

export const briefEndpoints = {} satisfies Record<string, Endpoint>;
