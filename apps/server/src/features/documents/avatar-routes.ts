import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_AVATAR_BYTES } from '@care/domain/documents/file-rules';
import type { FastifyInstance } from 'fastify';

import { deleteFilesJob } from './jobs.ts';
import { savePendingUpload } from './pending-uploads.ts';
import { receiveUpload } from './receive-upload.ts';
import { requireFileSize, requireImage, UPLOAD_RATE_LIMIT } from './upload-checks.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { signUrl, verifySignedUrl } from '../../files/signed-urls.ts';
import { createAvatarKey } from '../../files/storage-keys.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireChildAccess, requireOwnerOfActiveChild } from '../../http/require-access.ts';
import { registerStreamingRoutes } from '../../http/streaming-routes.ts';
import { enqueueJob } from '../../jobs/job.ts';

/** Every member may see the avatar, whatever their rights. */
async function getViewableAvatarKey(transaction: Transaction, childId: string): Promise<string> {
  await requireChildAccess(transaction, childId);

  const { avatarKey } = await transaction
    .selectFrom('children')
    .select('avatarKey')
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  if (!avatarKey) throw new ApiError('NOT_FOUND', `childId=${childId} has no avatar`);
  return avatarKey;
}

async function replaceAvatarKey(
  transaction: Transaction,
  childId: string,
  avatarKey: string | null,
): Promise<void> {
  const { avatarKey: previousKey } = await transaction
    .selectFrom('children')
    .select('avatarKey')
    .where('id', '=', childId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  await transaction.updateTable('children').set({ avatarKey }).where('id', '=', childId).execute();
  if (previousKey) await enqueueJob(transaction, deleteFilesJob, { storageKeys: [previousKey] });
}

function registerAvatarWrites(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    server,
    endpoints.createAvatarUpload,
    async ({ params: { childId }, body: { sizeBytes }, userId, deviceId, runTransaction }) => {
      await consumeRateLimit(context, UPLOAD_RATE_LIMIT, userId);

      const uploadId = await runTransaction(async (transaction) => {
        await requireOwnerOfActiveChild(transaction, childId);
        requireFileSize(sizeBytes, MAXIMUM_AVATAR_BYTES);

        return savePendingUpload(transaction, {
          childId,
          storageKey: createAvatarKey(childId),
          sizeBytes,
          documentDetails: null,
          thumbnail: null,
          createdAt: context.clock.getTime().toISOString(),
        });
      });
      const claims = { params: { childId, uploadId }, userId, deviceId };
      return { uploadUrl: signUrl(context, endpoints.uploadAvatar, claims) };
    },
  );

  registerStreamingRoutes(server, (streamingServer) => {
    registerEndpoint(streamingServer, endpoints.uploadAvatar, async (input) => {
      const { runTransaction } = verifySignedUrl(context, input);
      const { childId, uploadId } = input.params;

      await receiveUpload(context, {
        uploadId,
        body: input.request.raw,
        runTransaction,
        requireUploadAccess: (transaction) => requireOwnerOfActiveChild(transaction, childId),
        saveRecord: async (transaction, { mimeType, storageKey }) => {
          requireImage(mimeType);
          await replaceAvatarKey(transaction, childId, storageKey);
        },
      });
      await context.changePublisher.publishChildChange(childId);
    });
  });

  registerEndpoint(server, endpoints.deleteAvatar, async ({ params, runTransaction }) => {
    await runTransaction(async (transaction) => {
      await requireOwnerOfActiveChild(transaction, params.childId);
      await replaceAvatarKey(transaction, params.childId, null);
    });
    await context.changePublisher.publishChildChange(params.childId);
  });
}

export function registerAvatarRoutes(server: FastifyInstance, context: ServerContext): void {
  registerAvatarWrites(server, context);

  registerEndpoint(
    server,
    endpoints.createAvatarUrl,
    async ({ params, userId, deviceId, runTransaction }) => {
      await runTransaction((transaction) => getViewableAvatarKey(transaction, params.childId));
      const claims = { params, userId, deviceId };
      return { downloadUrl: signUrl(context, endpoints.downloadAvatar, claims) };
    },
  );

  registerEndpoint(server, endpoints.downloadAvatar, async (input) => {
    const { runTransaction } = verifySignedUrl(context, input);
    const avatarKey = await runTransaction((transaction) =>
      getViewableAvatarKey(transaction, input.params.childId),
    );

    input.reply.type('application/octet-stream');
    return context.fileStore.readFile(avatarKey);
  });
}
