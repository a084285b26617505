interface TransferProgress {
  transferredBytes: number;
  /** Null for a download without a Content-Length. */
  totalBytes: number | null;
}

export interface TransferOptions {
  onProgress?: (progress: TransferProgress) => void;
  signal?: AbortSignal;
}

/**
 * Transfers and shares temporary files. They are not encrypted, so the caller deletes each one
 * after use. Any that remain are deleted at the next launch and at sign-out.
 */
export interface FileService {
  /** Returns the URI of a new file. A failure, including an error status, leaves no file. */
  downloadFile(url: string, fileName: string, options?: TransferOptions): Promise<string>;
  /** Sends `content` with PUT. It resolves for every HTTP status. */
  uploadFile(
    url: string,
    content: Uint8Array<ArrayBuffer>,
    options?: TransferOptions,
  ): Promise<{ statusCode: number; body: string }>;
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Opens the share sheet. On Android, the receiving app can read the file after this resolves. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(uri: string): void;
  deleteTemporaryFiles(): void;
}
