// Uploads files through the API, for demo data and tests.
import { endpoints } from '@care/domain/api/endpoints';
import type { DocumentDetails } from '@care/domain/documents/document';

import { requireSuccess, type ApiUser } from './api-user.ts';

interface DocumentUpload extends Partial<DocumentDetails> {
  content: Uint8Array;
  thumbnailBase64?: string;
}

async function sendContent(url: string, content: Uint8Array): Promise<void> {
  const response = await fetch(url, { method: 'PUT', body: content });
  requireSuccess({ statusCode: response.status, body: await response.text() });
}

/** Returns the id of the new document, and throws if the server refuses it. */
export async function uploadDocument(
  user: ApiUser,
  childId: string,
  { content, ...fields }: DocumentUpload,
): Promise<string> {
  const documentId = crypto.randomUUID();
  const body = { documentId, title: 'IEP', kind: 'report', sizeBytes: content.length, ...fields };
  const { uploadUrl } = requireSuccess(
    await user.sendRequest(endpoints.createDocumentUpload, { params: { childId }, body }),
  );
  await sendContent(`${user.serverUrl}${uploadUrl}`, content);
  return documentId;
}

export async function uploadAvatar(
  user: ApiUser,
  childId: string,
  content: Uint8Array,
): Promise<void> {
  const body = { sizeBytes: content.length };
  const { uploadUrl } = requireSuccess(
    await user.sendRequest(endpoints.createAvatarUpload, { params: { childId }, body }),
  );
  await sendContent(`${user.serverUrl}${uploadUrl}`, content);
}
