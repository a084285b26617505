import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import { Decrypter, Encrypter, identityToRecipient } from 'age-encryption';

import { getChildDirectoryKey, TEMPORARY_DIRECTORY_KEY } from './storage-keys.ts';

const STORAGE_KEY_PATTERN = /^[\w-]+(\/[\w-]+)*$/;
const PRIVATE_DIRECTORY_MODE = 0o700;
const PRIVATE_FILE_MODE = 0o600;

export interface FileStoreOptions {
  directory: string;
  /** An age identity: "AGE-SECRET-KEY-1…". */
  encryptionKey: string;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Stores files under `directory` in the age format. No method holds a whole file in memory. */
export class FileStore {
  readonly #options: FileStoreOptions;

  constructor(options: FileStoreOptions) {
    this.#options = options;
  }

  /**
   * Resolves once the file is on disk, and leaves no file if it rejects. A killed process does
   * leave a partial file, so write to a temporary key and then call `moveFile`.
   */
  async writeFile(
    storageKey: string,
    content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ): Promise<void> {
    const path = await this.#createParentDirectory(storageKey);
    const encrypter = new Encrypter();
    encrypter.addRecipient(await identityToRecipient(this.#options.encryptionKey));
    const file = await open(path, 'w', PRIVATE_FILE_MODE);

    try {
      const ciphertext = await encrypter.encrypt(ReadableStream.from(content));
      await writeFile(file, ciphertext);
      await file.sync();
    } catch (error) {
      await this.deleteFile(storageKey);
      throw error;
    } finally {
      await file.close();
    }
  }

  /**
   * Rejects if the file is missing or has another key. The stream fails if the file is truncated
   * or altered. The caller reads the stream to its end, or destroys it.
   */
  async readFile(storageKey: string): Promise<Readable> {
    const decrypter = new Decrypter();
    decrypter.addIdentity(this.#options.encryptionKey);
    const file = await open(this.#getPath(storageKey));
    const ciphertext = file.createReadStream();

    try {
      return Readable.fromWeb(await decrypter.decrypt(ReadableStream.from<Uint8Array>(ciphertext)));
    } catch (error) {
      ciphertext.destroy();
      throw error;
    }
  }

  async hasFile(storageKey: string): Promise<boolean> {
    return (await stat(this.#getPath(storageKey)).catch(ignoreMissingFile)) !== null;
  }

  /** Atomically replaces any file at `targetKey`. */
  async moveFile(sourceKey: string, targetKey: string): Promise<void> {
    const targetPath = await this.#createParentDirectory(targetKey);
    await rename(this.#getPath(sourceKey), targetPath);

    // A rename survives a power failure only once its directory is flushed.
    const directory = await open(dirname(targetPath));
    await directory.sync().finally(() => directory.close());
  }

  /** Does nothing if the file is missing. */
  async deleteFile(storageKey: string): Promise<void> {
    await rm(this.#getPath(storageKey), { force: true });
  }

  /** Deletes the child's documents, thumbnails and avatar. Does nothing if there are none. */
  async deleteChildDirectory(childId: string): Promise<void> {
    await rm(this.#getPath(getChildDirectoryKey(childId)), { recursive: true, force: true });
  }

  async deleteTemporaryFiles({ modifiedBefore }: { modifiedBefore: Date }): Promise<void> {
    const directory = this.#getPath(TEMPORARY_DIRECTORY_KEY);
    const fileNames = await readdir(directory).catch(ignoreMissingFile);

    for (const fileName of fileNames ?? []) {
      const path = join(directory, fileName);
      const stats = await stat(path).catch(ignoreMissingFile);
      if (stats && stats.mtime < modifiedBefore) await rm(path, { force: true });
    }
  }

  #getPath(storageKey: string): string {
    if (!STORAGE_KEY_PATTERN.test(storageKey)) throw new Error(`Invalid storageKey=${storageKey}`);
    return join(this.#options.directory, storageKey);
  }

  /** Returns the path of `storageKey`. */
  async #createParentDirectory(storageKey: string): Promise<string> {
    const path = this.#getPath(storageKey);
    await mkdir(dirname(path), { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
    return path;
  }
}
