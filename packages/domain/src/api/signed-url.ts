import { object } from 'yup';

import type { Endpoint } from './endpoint.ts';
import { createTextField, idField, instantField } from '../validation/fields.ts';

export const signedQuerySchema = object({
  userId: idField,
  deviceId: idField,
  expiresAt: instantField,
  signature: createTextField(100),
});

/** Spread into an endpoint whose URL carries a signature in place of an access token. */
export const signedAccess = { access: 'anonymous', query: signedQuerySchema } as const;

export type SignedEndpoint = Endpoint & typeof signedAccess;

export interface DownloadUrlResponse {
  /** A signed path and query, relative to the app's `apiUrl`. */
  downloadUrl: string;
}
