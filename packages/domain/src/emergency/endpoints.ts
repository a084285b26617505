import type { Endpoint } from '../api/endpoint.ts';

export const emergencyEndpoints = {} satisfies Record<string, Endpoint>;
