import { endpoints } from '@care/domain/api/endpoints';

import { uploadFile } from '../../api/file-transfers.ts';
import type { Session } from '../../session/session.ts';
import { decodeBase64 } from '../documents/base64.ts';

export async function uploadAvatar(
  { api, services, syncEngine }: Session,
  childId: string,
  avatarBase64: string,
): Promise<void> {
  const content = decodeBase64(avatarBase64);
  const { uploadUrl } = await api.sendRequest(endpoints.createAvatarUpload, {
    params: { childId },
    body: { sizeBytes: content.length },
  });
  await uploadFile(services, uploadUrl, content, { signal: api.abortSignal });
  await syncEngine.requestSync();
}
