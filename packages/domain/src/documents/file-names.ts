import { MAXIMUM_TITLE_LENGTH, type Document } from './document.ts';
import type { MimeType } from './file-rules.ts';

/** At up to 3 bytes for each UTF-16 code unit, a name stays within a file system's 255 bytes. */
const MAXIMUM_BASE_NAME_LENGTH = 70;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}()'’,_-]+/gu;

const fileExtensions: Record<MimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** Never ends on the first half of a surrogate pair. */
function truncateText(text: string, maximumLength: number): string {
  return text
    .trim()
    .slice(0, maximumLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Returns a name that is safe on every file system, with the extension of the detected type. */
export function getDocumentFileName({
  title,
  mimeType,
}: Pick<Document, 'title' | 'mimeType'>): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS_PATTERN, ' ');
  const baseName = truncateText(safeTitle, MAXIMUM_BASE_NAME_LENGTH) || 'Document';
  return `${baseName}.${fileExtensions[mimeType]}`;
}

export function getTitleFromFileName(fileName: string): string {
  const baseName = fileName.normalize('NFC').replace(/\.[a-z]{3,4}$/i, '');
  return truncateText(baseName.replaceAll('_', ' '), MAXIMUM_TITLE_LENGTH);
}
