import { object } from 'yup';

import { displayNameField, type Device } from './account.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { booleanField, idField } from '../validation/fields.ts';

export const accountEndpoints = {
  setDisplayName: {
    method: 'PUT',
    path: '/v1/account/display-name',
    access: 'user',
    body: object({ displayName: displayNameField }),
  },
  setAiConsent: {
    method: 'PUT',
    path: '/v1/account/ai-consent',
    access: 'user',
    body: object({ isGranted: booleanField }),
  },
  /** The caller's device comes first, then the most recently used. */
  listDevices: {
    method: 'GET',
    path: '/v1/account/devices',
    access: 'user',
    response: declareResponse<{ devices: Device[] }>(),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/v1/account/devices/:deviceId',
    access: 'user',
    params: object({ deviceId: idField }),
  },
} satisfies Record<string, Endpoint>;
