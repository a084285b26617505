import type { Endpoint } from '../api/endpoint.ts';
import { childParamsSchema } from '../children/child.ts';

export const deletionEndpoints = {
  deleteAccount: { method: 'DELETE', path: '/v1/account', access: 'user' },
  deleteChild: {
    method: 'DELETE',
    path: '/v1/children/:childId',
    access: 'user',
    params: childParamsSchema,
  },
} satisfies Record<string, Endpoint>;
