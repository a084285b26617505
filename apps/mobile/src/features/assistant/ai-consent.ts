import { endpoints } from '@care/domain/api/endpoints';

import type { Session } from '../../session/session.ts';

/** Resolves after the sync that brings the changed account to the device. */
export async function setAiConsent(
  { api, syncEngine }: Session,
  isGranted: boolean,
): Promise<void> {
  await api.sendRequest(endpoints.setAiConsent, { body: { isGranted } });
  await syncEngine.requestSync();
}
