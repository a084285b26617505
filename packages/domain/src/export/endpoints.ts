import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { signedAccess, type DownloadUrlResponse } from '../api/signed-url.ts';

export const EXPORT_MIME_TYPE = 'application/zip';

export const exportEndpoints = {
  createExportUrl: {
    method: 'POST',
    path: '/v1/account/export-urls',
    access: 'user',
    /** The archive is compressed as it is sent, so its exact size is not known beforehand. */
    response: declareResponse<DownloadUrlResponse & { estimatedBytes: number }>(),
  },
  downloadExport: {
    method: 'GET',
    path: '/v1/account/export',
    ...signedAccess,
    response: declareResponse<AsyncIterable<Uint8Array>>(),
  },
} satisfies Record<string, Endpoint>;
