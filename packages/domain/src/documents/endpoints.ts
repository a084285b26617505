import { object, string } from 'yup';

import { documentDetailsSchema } from './document.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { signedAccess, type DownloadUrlResponse } from '../api/signed-url.ts';
import { KILOBYTE } from '../bytes/units.ts';
import { childParamsSchema } from '../children/child.ts';
import { createIntegerField, idField } from '../validation/fields.ts';

/** In base64 characters. */
export const MAXIMUM_THUMBNAIL_LENGTH = 128 * KILOBYTE;

const documentParamsSchema = childParamsSchema.shape({ documentId: idField });
const uploadParamsSchema = childParamsSchema.shape({ uploadId: idField });
// The handlers answer EMPTY_FILE and FILE_TOO_LARGE, which say more than INVALID_REQUEST.
const sizeBytesField = createIntegerField(0, Number.MAX_SAFE_INTEGER);

export const documentEndpoints = {
  createDocumentUpload: {
    method: 'POST',
    path: '/v1/children/:childId/document-uploads',
    access: 'user',
    params: childParamsSchema,
    body: documentDetailsSchema.shape({
      // With a client-generated id, a retry after a lost response creates no second document.
      documentId: idField,
      sizeBytes: sizeBytesField,
      thumbnailBase64: string().defined().max(MAXIMUM_THUMBNAIL_LENGTH).nullable(),
    }),
    /** `uploadUrl` is null if the server already has `documentId`. */
    response: declareResponse<{ uploadUrl: string | null }>(),
    maximumBodyBytes: 2 * MAXIMUM_THUMBNAIL_LENGTH,
  },
  uploadDocument: {
    method: 'PUT',
    path: '/v1/children/:childId/document-uploads/:uploadId',
    ...signedAccess,
    params: uploadParamsSchema,
  },
  updateDocument: {
    method: 'PUT',
    path: '/v1/children/:childId/documents/:documentId',
    access: 'user',
    params: documentParamsSchema,
    body: documentDetailsSchema,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/v1/children/:childId/documents/:documentId',
    access: 'user',
    params: documentParamsSchema,
  },
  createDocumentUrl: {
    method: 'POST',
    path: '/v1/children/:childId/documents/:documentId/content-urls',
    access: 'user',
    params: documentParamsSchema,
    response: declareResponse<DownloadUrlResponse>(),
  },
  downloadDocument: {
    method: 'GET',
    path: '/v1/children/:childId/documents/:documentId/content',
    ...signedAccess,
    params: documentParamsSchema,
    response: declareResponse<AsyncIterable<Uint8Array>>(),
  },
  createThumbnailUrl: {
    method: 'POST',
    path: '/v1/children/:childId/documents/:documentId/thumbnail-urls',
    access: 'user',
    params: documentParamsSchema,
    response: declareResponse<DownloadUrlResponse>(),
  },
  downloadThumbnail: {
    method: 'GET',
    path: '/v1/children/:childId/documents/:documentId/thumbnail',
    ...signedAccess,
    params: documentParamsSchema,
    response: declareResponse<AsyncIterable<Uint8Array>>(),
  },
  createAvatarUpload: {
    method: 'POST',
    path: '/v1/children/:childId/avatar-uploads',
    access: 'user',
    params: childParamsSchema,
    body: object({ sizeBytes: sizeBytesField }),
    response: declareResponse<{ uploadUrl: string }>(),
  },
  uploadAvatar: {
    method: 'PUT',
    path: '/v1/children/:childId/avatar-uploads/:uploadId',
    ...signedAccess,
    params: uploadParamsSchema,
  },
  deleteAvatar: {
    method: 'DELETE',
    path: '/v1/children/:childId/avatar',
    access: 'user',
    params: childParamsSchema,
  },
  createAvatarUrl: {
    method: 'POST',
    path: '/v1/children/:childId/avatar-urls',
    access: 'user',
    params: childParamsSchema,
    response: declareResponse<DownloadUrlResponse>(),
  },
  downloadAvatar: {
    method: 'GET',
    path: '/v1/children/:childId/avatar',
    ...signedAccess,
    params: childParamsSchema,
    response: declareResponse<AsyncIterable<Uint8Array>>(),
  },
} satisfies Record<string, Endpoint>;
