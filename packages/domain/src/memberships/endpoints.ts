import { object } from 'yup';

import type { Membership } from './membership.ts';
import { rightsSchema } from './rights.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { emailField } from '../auth/email.ts';
import { childParamsSchema } from '../children/child.ts';
import { idField, instantField } from '../validation/fields.ts';

const membershipParamsSchema = object({ membershipId: idField });
const accessGrantSchema = object({ rights: rightsSchema, expiresAt: instantField.nullable() });

export const membershipEndpoints = {
  /** The owner gets every pending and active membership. A member gets only their own. */
  listMemberships: {
    method: 'GET',
    path: '/v1/children/:childId/memberships',
    access: 'user',
    params: childParamsSchema,
    response: declareResponse<{ memberships: Membership[] }>(),
  },
  createMembership: {
    method: 'POST',
    path: '/v1/children/:childId/memberships',
    access: 'user',
    params: childParamsSchema,
    body: accessGrantSchema.shape({ inviteEmail: emailField }),
    response: declareResponse<Membership>(),
  },
  /** Replaces both `rights` and `expiresAt`. */
  updateMembership: {
    method: 'PUT',
    path: '/v1/memberships/:membershipId',
    access: 'user',
    params: membershipParamsSchema,
    body: accessGrantSchema,
  },
  resendInvitation: {
    method: 'POST',
    path: '/v1/memberships/:membershipId/resend',
    access: 'user',
    params: membershipParamsSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/v1/memberships/:membershipId/accept',
    access: 'user',
    params: membershipParamsSchema,
  },
  /** The owner revokes, a member leaves, or an invited user declines. */
  revokeMembership: {
    method: 'DELETE',
    path: '/v1/memberships/:membershipId',
    access: 'user',
    params: membershipParamsSchema,
  },
} satisfies Record<string, Endpoint>;
