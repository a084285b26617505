import { PassThrough, Readable } from 'node:stream';

import { ZipFile } from 'yazl';

/** The highest level of zlib's fast algorithm. */
const COMPRESSION_LEVEL = 3;

type Chunks = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

export interface ZipEntry {
  path: string;
  /** Set for a format such as JPEG, which compressing again would not shrink. */
  isCompressed?: boolean;
  /** Called once the reader has consumed the entries before this one. */
  openContent: () => Chunks | Promise<Chunks>;
}

async function* readContent(entry: ZipEntry): AsyncGenerator<string | Uint8Array> {
  yield* await entry.openContent();
}

/** The stream fails if any entry does, so an incomplete archive never looks complete. */
export function createZipStream(entries: ZipEntry[], modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());

  // yazl forwards neither an entry's error to its output, nor the output's closing to the entry.
  let currentContent: Readable | undefined;
  output.on('close', () => currentContent?.destroy());
  zipFile.on('error', (error: Error) => output.destroy(error));

  for (const entry of entries) {
    const options = {
      mtime: modifiedAt,
      compressionLevel: entry.isCompressed ? 0 : COMPRESSION_LEVEL,
    };
    zipFile.addReadStreamLazy(entry.path, options, (provideContent) => {
      if (output.destroyed) return;
      currentContent = Readable.from(readContent(entry), { objectMode: false });
      currentContent.on('error', (error) => output.destroy(error));
      provideContent(null, currentContent);
    });
  }
  zipFile.end();
  return output;
}
