import { declareResponse, type Endpoint } from '../api/endpoint.ts';

export const healthEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'unrestricted',
    response: declareResponse<{ status: 'ok' }>(),
  },
} satisfies Record<string, Endpoint>;
