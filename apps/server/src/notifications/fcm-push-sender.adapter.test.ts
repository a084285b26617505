import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';

import { FcmPushSender } from './fcm-push-sender.ts';
import { buildPushMessage, startFcmGateway } from '../../test/push-gateways.ts';

async function createSender(connectionOptions) {
  const gateway = await startFcmGateway();
  Object.assign(gateway.senderOptions.connectionOptions, connectionOptions);
  return { gateway, sender: new FcmPushSender(gateway.senderOptions) };
}

function buildErrorResponse(statusCode, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { statusCode, body: { error: { code: statusCode, message: errorCode, details } } };
}

test('sends a reminder with a notification block, and its target as JSON in "body"', async () => {
  const { gateway, sender } = await createSender();

  const result = await sender.sendNotification(buildPushMessage());

  expect(result).toBe('sent');
  expect(gateway.requests).toEqual([
    {
      url: '/v1/projects/care/messages:send',
      headers: expect.objectContaining({ authorization: 'Bearer access-token' }),
      body: {
        message: {
          token: 'device-token',
          notification: {
            title: 'Reminder for Maya',
            body: '1 medication scheduled for 8:00 a.m.',
          },
          data: {
            body: '{"route":"/","childId":"child-id"}',
            channelId: 'doses',
            tag: 'reminder-id',
          },
          android: {
            priority: 'HIGH',
            ttl: '1800s',
            notification: { channelId: 'doses', tag: 'reminder-id', defaultSound: true },
          },
        },
      },
    },
  ]);
});

test("requests an access token with a JWT signed by the service account's key", async () => {
  const { gateway, sender } = await createSender();

  await sender.sendNotification(buildPushMessage());

  const { payload } = await jwtVerify(gateway.assertions[0], gateway.publicKey);
  expect(payload).toMatchObject({
    iss: 'push@care.example.com',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('simultaneous messages share one access token', async () => {
  const { gateway, sender } = await createSender();

  await Promise.all(Array.from({ length: 20 }, () => sender.sendNotification(buildPushMessage())));

  expect(gateway.assertions).toHaveLength(1);
});

test('UNREGISTERED gives invalidToken', async () => {
  const { gateway, sender } = await createSender();
  gateway.response = buildErrorResponse(404, 'UNREGISTERED');

  expect(await sender.sendNotification(buildPushMessage())).toBe('invalidToken');
});

test.each([
  [400, 'INVALID_ARGUMENT'],
  [429, 'QUOTA_EXCEEDED'],
  [503, 'UNAVAILABLE'],
])('rejects on %i %s, without a retry', async (statusCode, errorCode) => {
  const { gateway, sender } = await createSender();
  gateway.response = buildErrorResponse(statusCode, errorCode);

  await expect(sender.sendNotification(buildPushMessage())).rejects.toThrow(`reason=${errorCode}`);
  expect(gateway.requests).toHaveLength(1);
});

test('rejects when the gateway does not answer', async () => {
  const { gateway, sender } = await createSender({ timeout: 200 });
  gateway.response = null;

  await expect(sender.sendNotification(buildPushMessage())).rejects.toThrow('reason=NoResponse');
});
