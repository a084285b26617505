import type { Clock } from '@care/domain/time/clock';
import { SECOND_MS } from '@care/domain/time/durations';
import { auth, fcm, type fcm_v1, type MethodOptions } from '@googleapis/fcm';

import {
  GATEWAY_TIMEOUT_MS,
  PushGatewayError,
  type PushMessage,
  type DeliveryResult,
  type PushSender,
} from './push-sender.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export interface FcmOptions {
  /** This and the next two fields come from the service account's JSON key. */
  projectId: string;
  clientEmail: string;
  privateKey: string;
  clock: Clock;
  /** Applies to FCM and to the OAuth endpoint, whose fixed URL only an `adapter` can replace. */
  connectionOptions?: Pick<MethodOptions, 'adapter' | 'timeout'>;
}

interface FcmRequestError {
  response?: { status: number; data?: { error?: { details?: { errorCode?: string }[] } } };
}

function getFailureReason({ response }: FcmRequestError): string {
  const detail = response?.data?.error?.details?.find(({ errorCode }) => errorCode);
  return detail?.errorCode ?? String(response?.status ?? 'NoResponse');
}

function formatTimeToLive(expiresAt: string, now: Date): string {
  return `${Math.max(0, Math.ceil((Date.parse(expiresAt) - now.getTime()) / SECOND_MS))}s`;
}

function buildMessage(message: PushMessage, now: Date): fcm_v1.Schema$Message {
  const { pushToken, title, body, channel, target, notificationId, expiresAt } = message;
  return {
    token: pushToken,
    // Android displays a `notification` block itself, also when the app is not running.
    notification: { title, body },
    // expo-notifications reads `content.data` from `body`, and in the foreground the other two.
    data: {
      body: JSON.stringify(target),
      channelId: channel,
      ...(notificationId && { tag: notificationId }),
    },
    android: {
      priority: 'HIGH',
      ttl: expiresAt && formatTimeToLive(expiresAt, now),
      notification: { channelId: channel, tag: notificationId, defaultSound: true },
    },
  };
}

export class FcmPushSender implements PushSender {
  readonly #options: FcmOptions;
  readonly #client: fcm_v1.Fcm;

  constructor(options: FcmOptions) {
    this.#options = options;
    this.#client = fcm({
      version: 'v1',
      auth: new auth.JWT({
        email: options.clientEmail,
        key: options.privateKey,
        scopes: [MESSAGING_SCOPE],
        transporterOptions: { timeout: GATEWAY_TIMEOUT_MS, ...options.connectionOptions },
      }),
    });
  }

  async sendNotification(message: PushMessage): Promise<DeliveryResult> {
    const { projectId, clock } = this.#options;
    try {
      await this.#client.projects.messages.send({
        parent: `projects/${projectId}`,
        requestBody: { message: buildMessage(message, clock.getTime()) },
      });
      return 'sent';
    } catch (error) {
      const reason = getFailureReason(error as FcmRequestError);
      // INVALID_ARGUMENT is an error instead: a bad payload causes it for every valid token.
      if (reason === 'UNREGISTERED') return 'invalidToken';
      throw new PushGatewayError('fcm', reason);
    }
  }
}
