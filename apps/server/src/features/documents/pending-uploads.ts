// A pending upload and a stored file never share a storageKey: the transaction that stores the
// file deletes the pending row.
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { PendingUpload } from '../../database/tables/documents.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getThumbnailKey } from '../../files/storage-keys.ts';
import { ApiError } from '../../http/api-error.ts';

function createUnknownUploadError(uploadId: string): ApiError {
  return new ApiError('NOT_FOUND', `uploadId=${uploadId} was already used or replaced`);
}

/** Replaces an earlier attempt for the same `storageKey`, and returns the new `uploadId`. */
export async function savePendingUpload(
  transaction: Transaction,
  upload: Omit<PendingUpload, 'id' | 'hasStarted'>,
): Promise<string> {
  const row = { ...upload, id: randomUUID(), hasStarted: false };
  await transaction
    .insertInto('pendingUploads')
    .values(row)
    .onConflict((conflict) => conflict.column('storageKey').doUpdateSet(row))
    .execute();
  return row.id;
}

/** Succeeds once for each `uploadId`, which makes its URL single-use. */
export function startPendingUpload(
  transaction: Transaction,
  uploadId: string,
): Promise<PendingUpload> {
  return transaction
    .updateTable('pendingUploads')
    .set({ hasStarted: true })
    .where('id', '=', uploadId)
    .where('hasStarted', '=', false)
    .returningAll()
    .executeTakeFirstOrThrow(() => createUnknownUploadError(uploadId));
}

export async function finishPendingUpload(
  transaction: Transaction,
  uploadId: string,
): Promise<void> {
  await transaction
    .deleteFrom('pendingUploads')
    .where('id', '=', uploadId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createUnknownUploadError(uploadId));
}

/**
 * Deletes the row, and any file that was moved to its key by a transaction that did not commit.
 * It runs outside row-level security, because the uploader may have lost access.
 */
export async function discardPendingUpload(
  { database, fileStore }: ServerContext,
  uploadId: string,
): Promise<void> {
  // The row lock keeps a retry from storing its file before these deletions end.
  await database.transaction().execute(async (transaction) => {
    const upload = await transaction
      .deleteFrom('pendingUploads')
      .where('id', '=', uploadId)
      .returning('storageKey')
      .executeTakeFirst();
    if (!upload) return;

    await fileStore.deleteFile(upload.storageKey);
    await fileStore.deleteFile(getThumbnailKey(upload.storageKey));
  });
}
