import { object } from 'yup';

import { eligibilitySchema } from './eligibility.ts';
import { emailField } from './email.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import {
  booleanField,
  createRequiredTextField,
  createTextField,
  idField,
} from '../validation/fields.ts';

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

/** Six digits. Spaces and hyphens, as pasted from a mail client, are ignored. */
export const signInCodeField = createTextField(20).matches(
  /^[\s-]*(\d[\s-]*){6}$/,
  'Enter the 6 digits from the e-mail',
);

export const deviceNameField = createTextField(100).nullable();

export const authEndpoints = {
  checkEligibility: {
    method: 'POST',
    path: '/v1/eligibility',
    access: 'anonymous',
    // Only a store reviewer sends `email`, which exempts the request from the region check.
    body: eligibilitySchema.shape({ email: createTextField(254).nullable() }),
  },
  requestSignInCode: {
    method: 'POST',
    path: '/v1/auth/codes',
    access: 'anonymous',
    body: object({ email: emailField }),
  },
  signInWithCode: {
    method: 'POST',
    path: '/v1/auth/tokens',
    access: 'anonymous',
    body: eligibilitySchema.shape({
      email: emailField,
      signInCode: signInCodeField,
      hasAcceptedTerms: booleanField,
      deviceName: deviceNameField,
    }),
    response: declareResponse<SessionTokens>(),
  },
  refreshTokens: {
    method: 'POST',
    path: '/v1/auth/refresh',
    access: 'anonymous',
    body: object({ refreshToken: createRequiredTextField(1000), syncEpoch: idField.nullable() }),
    response: declareResponse<SessionTokens>(),
  },
  signOut: { method: 'DELETE', path: '/v1/auth/tokens', access: 'user' },
} satisfies Record<string, Endpoint>;
