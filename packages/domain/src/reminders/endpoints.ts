import type { Endpoint } from '../api/endpoint.ts';

export const reminderEndpoints = {} satisfies Record<string, Endpoint>;
