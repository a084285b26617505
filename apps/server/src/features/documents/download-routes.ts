import { endpoints } from '@care/domain/api/endpoints';
import type { Document } from '@care/domain/documents/document';
import type { FastifyInstance } from 'fastify';

import { getDocument, type DocumentParams } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { signUrl, verifySignedUrl } from '../../files/signed-urls.ts';
import { getDocumentKey, getThumbnailKey } from '../../files/storage-keys.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireAccess } from '../../http/require-access.ts';
import { recordAuditEvent } from '../audit/queries.ts';

const urlEndpointPairs = [
  [endpoints.createDocumentUrl, endpoints.downloadDocument],
  [endpoints.createThumbnailUrl, endpoints.downloadThumbnail],
] as const;

async function getViewableDocument(
  transaction: Transaction,
  params: DocumentParams,
): Promise<Document> {
  await requireAccess(transaction, { childId: params.childId, area: 'vault', level: 'view' });
  return getDocument(transaction, params);
}

export function registerDownloadRoutes(server: FastifyInstance, context: ServerContext): void {
  const { fileStore } = context;

  for (const [urlEndpoint, downloadEndpoint] of urlEndpointPairs) {
    registerEndpoint(server, urlEndpoint, async ({ params, userId, deviceId, runTransaction }) => {
      await runTransaction((transaction) => getViewableDocument(transaction, params));
      return { downloadUrl: signUrl(context, downloadEndpoint, { params, userId, deviceId }) };
    });
  }

  registerEndpoint(server, endpoints.downloadDocument, async (input) => {
    const { runTransaction } = verifySignedUrl(context, input);
    const { childId, documentId } = input.params;

    const { mimeType, sizeBytes } = await runTransaction(async (transaction) => {
      const document = await getViewableDocument(transaction, input.params);
      await recordAuditEvent(transaction, {
        childId,
        action: 'documentOpened',
        subjectId: documentId,
      });
      return document;
    });

    const content = await fileStore.readFile(getDocumentKey(childId, documentId));
    input.reply.headers({
      'content-type': mimeType,
      'content-length': sizeBytes,
      'content-disposition': 'attachment',
    });
    // With request logging off, Fastify does not log a stream that fails after its first byte.
    return content.on('error', (error) =>
      context.logger.error({ err: error, documentId }, 'Document download failed'),
    );
  });

  registerEndpoint(server, endpoints.downloadThumbnail, async (input) => {
    const { runTransaction } = verifySignedUrl(context, input);
    const { childId, documentId } = input.params;

    const { hasThumbnail } = await runTransaction((transaction) =>
      getViewableDocument(transaction, input.params),
    );
    if (!hasThumbnail) throw new ApiError('NOT_FOUND', `documentId=${documentId} has no thumbnail`);

    input.reply.type('application/octet-stream');
    return fileStore.readFile(getThumbnailKey(getDocumentKey(childId, documentId)));
  });
}
