import type { FileService, TransferOptions } from '@care/mobile/src/services/file-service.ts';
import type { Network } from '@care/mobile/src/services/network.ts';

export interface FakeFile {
  fileName: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Keeps files in memory, and transfers them through `network`. */
export class FakeFileService implements FileService {
  readonly filesByUri = new Map<string, FakeFile>();
  readonly sharedFiles: (FakeFile & { mimeType: string })[] = [];
  readonly #network: Network;

  constructor(network: Network) {
    this.#network = network;
  }

  /** Returns the URI of the new file. */
  addFile(file: FakeFile, uri = `file:///${crypto.randomUUID()}`): string {
    this.filesByUri.set(uri, file);
    return uri;
  }

  getFile(uri: string): FakeFile {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`No file has uri=${uri}`);
    return file;
  }

  async downloadFile(url: string, fileName: string, options?: TransferOptions): Promise<string> {
    const response = await this.#network.fetch(url, { signal: options?.signal });
    if (!response.ok) throw new Error(`The download failed with status=${response.status}`);
    const content = new Uint8Array(await response.arrayBuffer());
    options?.onProgress?.({ transferredBytes: content.length, totalBytes: content.length });
    return this.addFile({ fileName, content });
  }

  /** Reports half of `content` as sent until the response arrives. */
  async uploadFile(
    url: string,
    content: Uint8Array<ArrayBuffer>,
    { onProgress, signal }: TransferOptions = {},
  ): Promise<{ statusCode: number; body: string }> {
    onProgress?.({ transferredBytes: content.length / 2, totalBytes: content.length });
    const response = await this.#network.fetch(url, { method: 'PUT', body: content, signal });
    return { statusCode: response.status, body: await response.text() };
  }

  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return Promise.resolve(this.getFile(uri).content);
  }

  shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ ...this.getFile(uri), mimeType });
    return Promise.resolve();
  }

  deleteFile(uri: string): void {
    this.filesByUri.delete(uri);
  }

  deleteTemporaryFiles(): void {
    for (const uri of this.filesByUri.keys()) this.deleteFile(uri);
  }
}
