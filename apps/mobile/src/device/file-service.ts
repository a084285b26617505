import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../services/file-service.ts';

const TRANSFER_DIRECTORY_NAME = 'Transfers';
/** In the cache directory. Expo's modules of these names write to all but the first. */
const TEMPORARY_DIRECTORY_NAMES = [
  TRANSFER_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Each transfer has its own directory, so that two files can have the same `fileName`. */
function createTransferFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

/** Also deletes the temporary files that a killed process left. */
export function createFileService(): FileService {
  deleteTemporaryFiles();

  return {
    async downloadFile(url, fileName, { onProgress, signal } = {}) {
      const file = createTransferFile(fileName);
      try {
        await File.downloadFileAsync(url, file, {
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress?.({
              transferredBytes: bytesWritten,
              totalBytes: totalBytes < 0 ? null : totalBytes,
            }),
        });
        return file.uri;
      } catch (error) {
        // Android keeps the part that it received.
        deleteIfPresent(file);
        throw error;
      }
    },

    async uploadFile(url, content, { onProgress, signal } = {}) {
      const file = createTransferFile('upload');
      try {
        await file.write(content);
        const { status, body } = await file.upload(url, {
          httpMethod: 'PUT',
          headers: { 'content-type': 'application/octet-stream' },
          // An iOS background session waits for a connection without failing, past the URL's expiry.
          sessionType: 'foreground',
          signal,
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress?.({ transferredBytes: bytesSent, totalBytes }),
        });
        return { statusCode: status, body };
      } finally {
        deleteIfPresent(file);
      }
    },

    readFile: (uri) => new File(uri).bytes(),
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    deleteFile: (uri) => deleteIfPresent(new File(uri)),
    deleteTemporaryFiles,
  };
}
