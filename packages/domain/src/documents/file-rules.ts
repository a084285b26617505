import { MEGABYTE } from '../bytes/units.ts';

export const MAXIMUM_FILE_BYTES = 25 * MEGABYTE;
export const MAXIMUM_AVATAR_BYTES = MEGABYTE;

/** The number of leading bytes that `detectMimeType` reads. */
export const FILE_HEADER_BYTES = 12;

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];

export type MimeType = 'application/pdf' | 'image/jpeg' | 'image/png' | 'image/heic';

interface FileSignature {
  mimeType: MimeType;
  offset: number;
  /** One character for each byte. */
  bytes: string;
}

const FILE_SIGNATURES: FileSignature[] = [
  { mimeType: 'application/pdf', offset: 0, bytes: '%PDF-' },
  { mimeType: 'image/jpeg', offset: 0, bytes: '\xff\xd8\xff' },
  { mimeType: 'image/png', offset: 0, bytes: '\x89PNG\r\n\x1a\n' },
  ...HEIC_BRANDS.map((brand): FileSignature => ({
    mimeType: 'image/heic',
    offset: 4,
    bytes: `ftyp${brand}`,
  })),
];

/** Decides by `content` alone, never by a name. Returns null for a type that is not accepted. */
export function detectMimeType(content: Uint8Array): MimeType | null {
  const header = String.fromCharCode(...content.subarray(0, FILE_HEADER_BYTES));
  const signature = FILE_SIGNATURES.find(({ bytes, offset }) => header.startsWith(bytes, offset));
  return signature?.mimeType ?? null;
}

/** Returns the `errorCode` that refuses a file of `sizeBytes`, or null. */
export function checkFileSize(
  sizeBytes: number,
  maximumBytes = MAXIMUM_FILE_BYTES,
): 'EMPTY_FILE' | 'FILE_TOO_LARGE' | null {
  if (sizeBytes === 0) return 'EMPTY_FILE';
  return sizeBytes > maximumBytes ? 'FILE_TOO_LARGE' : null;
}
