import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_FILE_BYTES } from '@care/domain/documents/file-rules';
import type { FastifyInstance } from 'fastify';

import { savePendingUpload } from './pending-uploads.ts';
import { insertDocument, isDocumentIdUsed } from './queries.ts';
import { receiveUpload, type ReceivedUpload } from './receive-upload.ts';
import { lockOwnerStorage, requireFreeStorage } from './storage-quota.ts';
import {
  requireFileSize,
  requireImage,
  requireMimeType,
  UPLOAD_RATE_LIMIT,
} from './upload-checks.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { signUrl, verifySignedUrl } from '../../files/signed-urls.ts';
import { getDocumentKey } from '../../files/storage-keys.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireAccess } from '../../http/require-access.ts';
import { registerStreamingRoutes } from '../../http/streaming-routes.ts';

async function saveUploadedDocument(
  transaction: Transaction,
  upload: ReceivedUpload,
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  const { childId, documentDetails, storageKey, mimeType, sizeBytes, thumbnail } = upload;
  if (!documentDetails) throw new Error(`uploadId=${upload.id} has no documentDetails`);

  requireFreeStorage(upload.ownerStorage, sizeBytes, now);
  await insertDocument(transaction, {
    ...documentDetails,
    childId,
    storageKey,
    mimeType,
    sizeBytes,
    hasThumbnail: thumbnail !== null,
    uploadedBy: userId,
    updatedBy: userId,
    updatedAt: now.toISOString(),
    deletedAt: null,
  });
}

function registerUploadCreation(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    server,
    endpoints.createDocumentUpload,
    async ({ params: { childId }, body, userId, deviceId, runTransaction }) => {
      const { documentId, title, kind, docDate, sizeBytes, thumbnailBase64 } = body;
      const thumbnail = thumbnailBase64 === null ? null : Buffer.from(thumbnailBase64, 'base64');
      const now = context.clock.getTime();
      await consumeRateLimit(context, UPLOAD_RATE_LIMIT, userId);

      return runTransaction(async (transaction) => {
        await requireAccess(transaction, { childId, area: 'vault', level: 'edit' });
        requireFileSize(sizeBytes, MAXIMUM_FILE_BYTES);
        if (thumbnail) requireImage(requireMimeType(thumbnail));

        // The lock also keeps an earlier attempt from committing after the next check.
        const storage = await lockOwnerStorage(transaction, childId);
        if (await isDocumentIdUsed(transaction, { childId, documentId }))
          return { uploadUrl: null };
        // This check only saves a transfer. The one in saveUploadedDocument decides.
        requireFreeStorage(storage, sizeBytes, now);

        const uploadId = await savePendingUpload(transaction, {
          childId,
          storageKey: getDocumentKey(childId, documentId),
          sizeBytes,
          documentDetails: { id: documentId, title: title.trim(), kind, docDate },
          thumbnail,
          createdAt: now.toISOString(),
        });
        const claims = { params: { childId, uploadId }, userId, deviceId };
        return { uploadUrl: signUrl(context, endpoints.uploadDocument, claims) };
      });
    },
  );
}

export function registerUploadRoutes(server: FastifyInstance, context: ServerContext): void {
  registerUploadCreation(server, context);

  registerStreamingRoutes(server, (streamingServer) => {
    registerEndpoint(streamingServer, endpoints.uploadDocument, async (input) => {
      const { userId, runTransaction } = verifySignedUrl(context, input);
      const { childId, uploadId } = input.params;

      await receiveUpload(context, {
        uploadId,
        body: input.request.raw,
        runTransaction,
        requireUploadAccess: (transaction) =>
          requireAccess(transaction, { childId, area: 'vault', level: 'edit' }),
        saveRecord: (transaction, upload) =>
          saveUploadedDocument(transaction, upload, { userId, now: context.clock.getTime() }),
      });
      await context.changePublisher.publishChildChange(childId, 'documents');
    });
  });
}
