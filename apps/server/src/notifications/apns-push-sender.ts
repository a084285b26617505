import { SECOND_MS } from '@care/domain/time/durations';
import apn, { type Notification, type Provider, type ProviderOptions } from '@parse/node-apn';

import {
  GATEWAY_TIMEOUT_MS,
  PushGatewayError,
  type PushMessage,
  type DeliveryResult,
  type PushSender,
} from './push-sender.ts';

// BadDeviceToken (400) is an error instead: a wrong `environment` causes it for every valid token.
const INACTIVE_TOKEN_STATUS = 410;

export interface ApnsOptions {
  teamId: string;
  keyId: string;
  /** The PEM text of the .p8 file. */
  privateKey: string;
  bundleId: string;
  /** Development builds receive `sandbox` tokens. */
  environment: 'production' | 'sandbox';
  /** Overrides the gateway's address, its certificate authority or the timeout. */
  connectionOptions?: Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'>;
}

function createProvider(options: ApnsOptions): Provider {
  return new apn.Provider({
    token: { key: Buffer.from(options.privateKey), keyId: options.keyId, teamId: options.teamId },
    production: options.environment === 'production',
    requestTimeout: GATEWAY_TIMEOUT_MS,
    connectionRetryLimit: 1,
    ...options.connectionOptions,
  });
}

function buildNotification(message: PushMessage, bundleId: string): Notification {
  const { title, body, channel, target, notificationId, expiresAt } = message;
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: notificationId,
    ...(expiresAt && { expiry: Math.floor(Date.parse(expiresAt) / SECOND_MS) }),
    alert: { title, body },
    sound: 'default',
    interruptionLevel: channel === 'doses' ? 'time-sensitive' : 'active',
    // expo-notifications reads `content.data` from the top-level key `body`.
    payload: { body: target },
  });
}

export class ApnsPushSender implements PushSender {
  readonly #options: ApnsOptions;
  #provider: Provider;

  constructor(options: ApnsOptions) {
    this.#options = options;
    this.#provider = createProvider(options);
  }

  async sendNotification(message: PushMessage): Promise<DeliveryResult> {
    const provider = this.#provider;
    const notification = buildNotification(message, this.#options.bundleId);
    const [failure] = (await provider.send(notification, message.pushToken)).failed;
    if (!failure) return 'sent';
    if (failure.status === INACTIVE_TOKEN_STATUS) return 'invalidToken';

    // After a timeout the library keeps its one connection, which may be half-open.
    if (failure.status === undefined && provider === this.#provider) {
      this.#provider = createProvider(this.#options);
      void provider.shutdown();
    }
    throw new PushGatewayError(
      'apns',
      failure.response?.reason ?? String(failure.status ?? 'NoResponse'),
    );
  }
}
