import type { Endpoint } from '../api/endpoint.ts';

export const notificationEndpoints = {} satisfies Record<string, Endpoint>;
