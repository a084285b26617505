import { checkFileSize, detectMimeType } from '@care/domain/documents/file-rules';

import { RequestError } from '../../api/request-error.ts';
import type { PickedFile } from '../../services/media-service.ts';
import type { Services } from '../../services/services.ts';

/** A temporary file that is ready to upload. The caller deletes it. */
export interface PreparedFile {
  uri: string;
  fileName: string | null;
  /** Null for a PDF. */
  thumbnailBase64: string | null;
}

/** Refuses what the server would refuse, and compresses an image. It takes over `pickedFile`. */
export async function prepareFile(
  { files, media }: Pick<Services, 'files' | 'media'>,
  pickedFile: PickedFile,
): Promise<PreparedFile> {
  const { fileName, sizeBytes } = pickedFile;
  let { uri } = pickedFile;

  try {
    const errorCode = checkFileSize(sizeBytes);
    if (errorCode) throw new RequestError(errorCode, `sizeBytes=${sizeBytes}`);
    const mimeType = detectMimeType(await files.readFile(uri));
    if (!mimeType) throw new RequestError('UNSUPPORTED_FILE_TYPE', 'No file signature matches');
    if (mimeType === 'application/pdf') return { uri, fileName, thumbnailBase64: null };

    // A PNG stays one: JPEG would turn its transparent background black.
    uri = await media.compressImage(uri, mimeType === 'image/png' ? 'png' : 'jpeg');
    files.deleteFile(pickedFile.uri);
    return { uri, fileName, thumbnailBase64: await media.createThumbnail(uri) };
  } catch (error) {
    files.deleteFile(uri);
    throw error;
  }
}
