import { checkFileSize, detectMimeType, type MimeType } from '@care/domain/documents/file-rules';
import { HOUR_MS } from '@care/domain/time/durations';

import { ApiError } from '../../http/api-error.ts';
import type { RateLimit } from '../../http/rate-limit.ts';

/** For each user. It bounds the disk space of unfinished uploads, which use no quota. */
export const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'upload',
  maximumCount: 200,
  windowMs: HOUR_MS,
};

export function requireFileSize(sizeBytes: number, maximumBytes: number): void {
  const errorCode = checkFileSize(sizeBytes, maximumBytes);
  if (errorCode) {
    throw new ApiError(errorCode, `sizeBytes=${sizeBytes} is outside 1 to ${maximumBytes}`);
  }
}

export function requireMimeType(content: Uint8Array): MimeType {
  const mimeType = detectMimeType(content);
  if (!mimeType) {
    throw new ApiError('UNSUPPORTED_FILE_TYPE', 'The content is not PDF, JPEG, PNG or HEIC');
  }
  return mimeType;
}

export function requireImage(mimeType: MimeType): void {
  if (!mimeType.startsWith('image/')) {
    throw new ApiError('UNSUPPORTED_FILE_TYPE', `mimeType=${mimeType} is not an image`);
  }
}
