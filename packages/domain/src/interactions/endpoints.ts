import type { Endpoint } from '../api/endpoint.ts';

export const interactionEndpoints = {} satisfies Record<string, Endpoint>;
