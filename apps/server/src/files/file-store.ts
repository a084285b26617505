export interface FileStoreOptions {
  directory: string;
  /** An age identity: "AGE-SECRET-KEY-1…". */
  encryptionKey: string;
}

export class FileStore {
  readonly options: FileStoreOptions;

  constructor(options: FileStoreOptions) {
    this.options = options;
  }
}
