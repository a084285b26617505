import { requireSuccess } from '@care/dev-server/api-user';
import { endpoints } from '@care/domain/api/endpoints';

export async function registerPushToken(user, pushToken, platform = 'ios') {
  requireSuccess(await user.sendRequest(endpoints.setPushToken, { body: { pushToken, platform } }));
}

/** Returns the token of each message, sorted. */
export function listPushTokens(messages) {
  return messages.map(({ pushToken }) => pushToken).sort();
}
