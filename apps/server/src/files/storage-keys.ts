import { randomUUID } from 'node:crypto';

export const TEMPORARY_DIRECTORY_KEY = 'temporary';

export function getChildDirectoryKey(childId: string): string {
  return `child/${childId}`;
}

export function getDocumentKey(childId: string, documentId: string): string {
  return `${getChildDirectoryKey(childId)}/${documentId}`;
}

export function getThumbnailKey(documentKey: string): string {
  return `${documentKey}-thumbnail`;
}

/** Each avatar has a new key, so a device can cache it by key. */
export function createAvatarKey(childId: string): string {
  return `${getChildDirectoryKey(childId)}/avatar-${randomUUID()}`;
}

/** A job deletes a temporary file an hour or two after its last write. */
export function createTemporaryKey(): string {
  return `${TEMPORARY_DIRECTORY_KEY}/${randomUUID()}`;
}
