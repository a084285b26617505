import {
  pushRegistrationSchema,
  type PushRegistration,
} from '@care/domain/notifications/push-registration';
import { SECOND_MS } from '@care/domain/time/durations';
import { validateInput } from '@care/domain/validation/validate-input';
import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
  type DevicePushToken,
} from 'expo-notifications';

const REGISTRATION_TIMEOUT_MS = 3 * SECOND_MS;

/** Without a network, a registration request rejects on Android and stays pending on iOS. */
function getResultOrNull<Result>(request: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
    void request.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** Requests the token once, and follows the platform's later changes to it. */
export class PushTokenCache {
  #token: DevicePushToken | null = null;

  constructor() {
    addPushTokenListener((token) => {
      this.#token = token;
    });
  }

  async getRegistration(): Promise<PushRegistration | null> {
    this.#token ??= await getResultOrNull(getDevicePushTokenAsync());
    const pushToken: unknown = this.#token?.data;
    const result = validateInput(pushRegistrationSchema, {
      pushToken,
      platform: this.#token?.type,
    });
    return result.isValid ? result.value : null;
  }

  async deleteToken(): Promise<void> {
    this.#token = null;
    await getResultOrNull(unregisterForNotificationsAsync());
  }
}
