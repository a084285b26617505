import { expect, test } from 'vitest';

import { createPushSender } from './create-push-sender.ts';
import { buildPushMessage, startApnsGateway, startFcmGateway } from '../../test/push-gateways.ts';

test('sends each message through the gateway of its platform', async () => {
  const apns = await startApnsGateway();
  const fcm = await startFcmGateway();
  const sender = createPushSender({ apns: apns.senderOptions, fcm: fcm.senderOptions });

  await sender.sendNotification(buildPushMessage({ platform: 'ios', pushToken: 'iphone' }));
  await sender.sendNotification(buildPushMessage({ platform: 'android', pushToken: 'pixel' }));

  expect(apns.requests).toMatchObject([{ url: '/3/device/iphone' }]);
  expect(fcm.requests).toMatchObject([{ body: { message: { token: 'pixel' } } }]);
});
