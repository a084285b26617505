import type { Endpoint } from '../api/endpoint.ts';

export const exportEndpoints = {} satisfies Record<string, Endpoint>;
