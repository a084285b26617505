import { encodeBase64 } from '@care/mobile/src/features/documents/base64.ts';
import type { MediaService, PickedFile } from '@care/mobile/src/services/media-service.ts';

import type { FakeFile, FakeFileService } from './fake-file-service.ts';

/** Leaves images as they are. */
export class FakeMediaService implements MediaService {
  isCameraAllowed = true;
  /** What every picker returns. Null is a cancelled picker. */
  fileToPick: FakeFile | null = null;
  readonly compressedFormats: string[] = [];
  readonly #files: FakeFileService;

  constructor(files: FakeFileService) {
    this.#files = files;
  }

  requestCameraPermission(): Promise<boolean> {
    return Promise.resolve(this.isCameraAllowed);
  }

  pickFile(): Promise<PickedFile | null> {
    if (!this.fileToPick) return Promise.resolve(null);
    const { fileName, content } = this.fileToPick;
    const uri = this.#files.addFile(this.fileToPick);
    return Promise.resolve({ uri, fileName, sizeBytes: content.length });
  }

  compressImage(uri: string, format: string): Promise<string> {
    this.compressedFormats.push(format);
    return Promise.resolve(this.#files.addFile(this.#files.getFile(uri)));
  }

  createThumbnail(uri: string): Promise<string> {
    return Promise.resolve(encodeBase64(this.#files.getFile(uri).content));
  }
}
