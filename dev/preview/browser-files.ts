// File and media services that use the browser's file dialog, canvas and downloads.
import { encodeBase64 } from '@care/mobile/src/features/documents/base64.ts';
import type { FileSource, MediaService } from '@care/mobile/src/services/media-service.ts';

import { FakeFileService, type FakeFile } from './fakes/fake-file-service.ts';

const THUMBNAIL_WIDTH = 360;

/** Its URIs are object URLs, which an image or a frame can show. Sharing saves the file. */
export class BrowserFileService extends FakeFileService {
  override addFile(file: FakeFile): string {
    const type = file.fileName.endsWith('.pdf') ? 'application/pdf' : '';
    return super.addFile(file, URL.createObjectURL(new Blob([file.content], { type })));
  }

  override shareFile(uri: string, mimeType: string): Promise<void> {
    const link = document.createElement('a');
    link.href = uri;
    link.download = this.getFile(uri).fileName;
    link.click();
    return super.shareFile(uri, mimeType);
  }

  override deleteFile(uri: string): void {
    URL.revokeObjectURL(uri);
    super.deleteFile(uri);
  }
}

function openFileDialog(source: FileSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  if (source !== 'files') input.accept = 'image/*';

  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** It does not compress images or remove their metadata. */
export function createBrowserMediaService(files: BrowserFileService): MediaService {
  return {
    requestCameraPermission: () => Promise.resolve(true),

    async pickFile(source) {
      const file = await openFileDialog(source);
      if (!file) return null;
      const content = new Uint8Array(await file.arrayBuffer());
      const uri = files.addFile({ fileName: file.name, content });
      return { uri, fileName: file.name, sizeBytes: file.size };
    },

    compressImage: (uri) => Promise.resolve(files.addFile(files.getFile(uri))),

    async createThumbnail(uri) {
      const bitmap = await createImageBitmap(new Blob([files.getFile(uri).content]), {
        resizeWidth: THUMBNAIL_WIDTH,
      });
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
      const thumbnail = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 });
      return encodeBase64(new Uint8Array(await thumbnail.arrayBuffer()));
    },
  };
}
