import type { Endpoint } from '../api/endpoint.ts';

export const auditEndpoints = {} satisfies Record<string, Endpoint>;
