import { childParamsSchema, childProfileSchema, type Child } from './child.ts';
import type { Account } from '../account/account.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import type { Invitation } from '../memberships/invitation.ts';
import { idField } from '../validation/fields.ts';

/** All state outside the collections, so that a sync without changes is one request. */
export interface SyncManifest {
  children: Child[];
  account: Account;
  invitations: Invitation[];
  /** The children whose membership the user ended, which need no "Access removed" notice. */
  leftChildIds: string[];
  syncEpoch: string;
  serverTime: string;
}

export const childEndpoints = {
  listChildren: {
    method: 'GET',
    path: '/v1/children',
    access: 'user',
    response: declareResponse<SyncManifest>(),
  },
  createChild: {
    method: 'POST',
    path: '/v1/children',
    access: 'user',
    body: childProfileSchema.shape({
      // With a client-generated id, a retry after a lost response creates no second child.
      id: idField.nullable(),
    }),
    response: declareResponse<Child>(),
  },
  updateChild: {
    method: 'PUT',
    path: '/v1/children/:childId',
    access: 'user',
    params: childParamsSchema,
    body: childProfileSchema,
    response: declareResponse<Child>(),
  },
} satisfies Record<string, Endpoint>;
