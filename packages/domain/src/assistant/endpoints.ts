import type { Endpoint } from '../api/endpoint.ts';

export const assistantEndpoints = {} satisfies Record<string, Endpoint>;
