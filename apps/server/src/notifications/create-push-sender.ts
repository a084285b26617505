import { ApnsPushSender, type ApnsOptions } from './apns-push-sender.ts';
import { FcmPushSender, type FcmOptions } from './fcm-push-sender.ts';
import type { PushSender } from './push-sender.ts';

/** Sends each message through the gateway of its platform. */
export function createPushSender(options: { apns: ApnsOptions; fcm: FcmOptions }): PushSender {
  const senders = {
    ios: new ApnsPushSender(options.apns),
    android: new FcmPushSender(options.fcm),
  };
  return { sendNotification: (message) => senders[message.platform].sendNotification(message) };
}
