// A name starts with its number, which makes it unique and never one that Windows reserves.
import type { Document } from '../documents/document.ts';
import { getDocumentFileName } from '../documents/file-names.ts';

const FIRST_WORD_PATTERN = /[\p{L}\p{M}\p{N}-]{1,30}/u;

export function getArchiveName(date: string): string {
  return `Child Care Companion ${date}.zip`;
}

export function getChildDirectoryName(childName: string, index: number): string {
  return `${index + 1} ${FIRST_WORD_PATTERN.exec(childName)?.[0] ?? 'Child'}`;
}

/** Returns a path that is relative to the child's directory. */
export function getDocumentPath(
  document: Pick<Document, 'title' | 'mimeType'>,
  index: number,
): string {
  return `vault/${index + 1} ${getDocumentFileName(document)}`;
}
