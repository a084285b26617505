// Until the server knows of a sign-out, it keeps sending push notifications to the device. The
// tokens of a sign-out made offline are therefore kept, only to report it later.
import { endpoints } from '@care/domain/api/endpoints';

import { loadCredential, saveCredential } from './credential-storage.ts';
import { ApiClient } from '../api/api-client.ts';
import { ignoreErrorCodes, reportUnexpectedError } from '../api/request-error.ts';
import type { Services } from '../services/services.ts';

export async function queueSignOut({ secureStorage }: Services): Promise<void> {
  const tokens = await loadCredential(secureStorage, 'tokens');
  if (!tokens) return;
  await saveCredential(secureStorage, 'tokens', { ...tokens, isSigningOut: true });
  await saveCredential(secureStorage, 'signedOutTokens', tokens);
}

/** Never rejects. A sign-out that cannot be reported stays queued. */
export async function reportQueuedSignOut(services: Services): Promise<void> {
  const { secureStorage, errorReporter } = services;
  try {
    const tokens = await loadCredential(secureStorage, 'signedOutTokens');
    if (!tokens) return;

    const api = new ApiClient(services, tokens, {
      saveTokens: (refreshedTokens) =>
        saveCredential(secureStorage, 'signedOutTokens', refreshedTokens),
    });
    await api
      .sendRequest(endpoints.signOut, {})
      .catch(ignoreErrorCodes('UNAUTHENTICATED', 'SESSION_ENDED'));
    await saveCredential(secureStorage, 'signedOutTokens', null);
  } catch (error) {
    reportUnexpectedError(errorReporter, error);
  }
}
