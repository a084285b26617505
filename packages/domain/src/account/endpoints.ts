import { object } from 'yup';

import { displayNameField } from './account.ts';
import type { Endpoint } from '../api/endpoint.ts';
import { booleanField } from '../validation/fields.ts';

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
} satisfies Record<string, Endpoint>;
