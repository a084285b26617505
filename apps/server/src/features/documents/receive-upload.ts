import type { IncomingMessage } from 'node:http';

import { FILE_HEADER_BYTES, type MimeType } from '@care/domain/documents/file-rules';
import { MINUTE_MS } from '@care/domain/time/durations';

import {
  discardPendingUpload,
  finishPendingUpload,
  startPendingUpload,
} from './pending-uploads.ts';
import { lockOwnerStorage, type OwnerStorage } from './storage-quota.ts';
import { requireFileSize, requireMimeType } from './upload-checks.ts';
import type { ServerContext } from '../../context.ts';
import type { PendingUpload } from '../../database/tables/documents.ts';
import type { RunTransaction, Transaction } from '../../database/transaction.ts';
import type { FileStore } from '../../files/file-store.ts';
import { createTemporaryKey, getThumbnailKey } from '../../files/storage-keys.ts';
import { ApiError } from '../../http/api-error.ts';

const IDLE_TIMEOUT_MS = MINUTE_MS;

export interface ReceivedUpload extends PendingUpload {
  mimeType: MimeType;
  ownerStorage: OwnerStorage;
}

interface UploadRequest {
  uploadId: string;
  body: IncomingMessage;
  runTransaction: RunTransaction;
  /** Runs before the transfer, and again after it. */
  requireUploadAccess: (transaction: Transaction) => Promise<unknown>;
  /** Writes the row that references the file. */
  saveRecord: (transaction: Transaction, upload: ReceivedUpload) => Promise<void>;
}

/** Streams exactly `sizeBytes` from `body` to `storageKey`, and returns the detected type. */
async function writeBody(
  fileStore: FileStore,
  storageKey: string,
  { body, sizeBytes }: { body: IncomingMessage; sizeBytes: number },
): Promise<MimeType> {
  const header = Buffer.alloc(FILE_HEADER_BYTES);
  let receivedBytes = 0;

  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying `body` would close the connection before the error response.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (receivedBytes < header.length) chunk.copy(header, receivedBytes);
      receivedBytes += chunk.length;
      if (receivedBytes > sizeBytes) return;
      yield chunk;
    }
  }

  try {
    await fileStore.writeFile(storageKey, readChunks());
  } catch (error) {
    if (body.readableAborted) throw new ApiError('INVALID_REQUEST', 'The client disconnected');
    throw new ApiError('SERVICE_UNAVAILABLE', 'The file store refused a write', { cause: error });
  }

  requireFileSize(receivedBytes, sizeBytes);
  if (receivedBytes < sizeBytes) {
    throw new ApiError('INVALID_REQUEST', `receivedBytes=${receivedBytes}, expected ${sizeBytes}`);
  }
  return requireMimeType(header);
}

/** A device reads the response only after it has sent the whole body. */
function discardRemainingBody(body: IncomingMessage): void {
  // Unlike resume(), a listener also takes effect if a cancelled iterator releases `body` later.
  body.on('data', () => {});
}

async function storeUpload(
  fileStore: FileStore,
  { uploadId, body, runTransaction, requireUploadAccess, saveRecord }: UploadRequest,
  { upload, temporaryKey }: { upload: PendingUpload; temporaryKey: string },
): Promise<void> {
  const { storageKey, sizeBytes, thumbnail } = upload;
  const mimeType = await writeBody(fileStore, temporaryKey, { body, sizeBytes });
  if (thumbnail) await fileStore.writeFile(getThumbnailKey(temporaryKey), [thumbnail]);

  await runTransaction(async (transaction) => {
    await requireUploadAccess(transaction);
    // Every transaction takes this lock before the pending row's, so that none deadlocks.
    const ownerStorage = await lockOwnerStorage(transaction, upload.childId);
    await finishPendingUpload(transaction, uploadId);
    await saveRecord(transaction, { ...upload, mimeType, ownerStorage });

    // The renames precede the commit, so a committed record always has its files.
    await fileStore.moveFile(temporaryKey, storageKey);
    if (thumbnail) {
      await fileStore.moveFile(getThumbnailKey(temporaryKey), getThumbnailKey(storageKey));
    }
  });
}

/** Stores the file and its record, or neither. No transaction is open during the transfer. */
export async function receiveUpload(context: ServerContext, request: UploadRequest): Promise<void> {
  const { fileStore } = context;
  const { uploadId, body, runTransaction, requireUploadAccess } = request;
  body.setTimeout(IDLE_TIMEOUT_MS);

  const upload = await runTransaction(async (transaction) => {
    await requireUploadAccess(transaction);
    return startPendingUpload(transaction, uploadId);
  });

  const temporaryKey = createTemporaryKey();
  try {
    await storeUpload(fileStore, request, { upload, temporaryKey });
  } catch (error) {
    discardRemainingBody(body);
    // deleteAbandonedUploadsJob repeats any of these that fails.
    await Promise.allSettled([
      fileStore.deleteFile(temporaryKey),
      fileStore.deleteFile(getThumbnailKey(temporaryKey)),
      discardPendingUpload(context, uploadId),
    ]);
    throw error;
  }
}
