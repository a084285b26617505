import { emergencyCardSchema } from './emergency-card.ts';
import type { Endpoint } from '../api/endpoint.ts';
import { childParamsSchema } from '../children/child.ts';

export const emergencyEndpoints = {
  updateEmergencyCard: {
    method: 'PUT',
    path: '/v1/children/:childId/emergency-card',
    access: 'user',
    params: childParamsSchema,
    body: emergencyCardSchema,
  },
} satisfies Record<string, Endpoint>;
