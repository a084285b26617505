// Transfers through signed URLs, which are relative to `apiUrl`. Every failure is a RequestError,
// whose message omits the URL and its signature.
import { RequestError } from './request-error.ts';
import { createResponseError } from './send-request.ts';
import type { FileService, TransferOptions } from '../services/file-service.ts';

interface FileTransport {
  apiUrl: string;
  files: FileService;
}

/** Returns the URI of a temporary file, which the caller deletes. */
export async function downloadFile(
  { apiUrl, files }: FileTransport,
  downloadUrl: string,
  fileName: string,
  options?: TransferOptions,
): Promise<string> {
  try {
    return await files.downloadFile(apiUrl + downloadUrl, fileName, options);
  } catch {
    throw new RequestError('UNREACHABLE', 'The download did not complete');
  }
}

/** Like `downloadFile`, but `options.signal` also deletes the file when it aborts. */
export async function downloadScopedFile(
  transport: FileTransport,
  downloadUrl: string,
  fileName: string,
  options: Required<TransferOptions>,
): Promise<string> {
  const uri = await downloadFile(transport, downloadUrl, fileName, options);
  if (options.signal.aborted) {
    transport.files.deleteFile(uri);
    throw new RequestError('UNREACHABLE', 'The download was aborted');
  }

  options.signal.addEventListener('abort', () => transport.files.deleteFile(uri));
  return uri;
}

export async function uploadFile(
  { apiUrl, files }: FileTransport,
  uploadUrl: string,
  content: Uint8Array<ArrayBuffer>,
  options?: TransferOptions,
): Promise<void> {
  try {
    const { statusCode, body } = await files.uploadFile(apiUrl + uploadUrl, content, options);
    // Only the server's 204 confirms the upload. A captive portal can answer 200.
    if (statusCode !== 204) throw createResponseError(statusCode, JSON.parse(body));
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError('UNREACHABLE', 'The upload did not complete');
  }
}
