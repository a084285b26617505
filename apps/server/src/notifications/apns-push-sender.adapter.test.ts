import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';

import { ApnsPushSender } from './apns-push-sender.ts';
import { buildPushMessage, startApnsGateway } from '../../test/push-gateways.ts';

async function createSender(connectionOptions) {
  const gateway = await startApnsGateway();
  Object.assign(gateway.senderOptions.connectionOptions, connectionOptions);
  return { gateway, sender: new ApnsPushSender(gateway.senderOptions) };
}

test('sends a reminder as a time-sensitive alert, with its target under "body"', async () => {
  const { gateway, sender } = await createSender();

  const result = await sender.sendNotification(buildPushMessage());

  expect(result).toBe('sent');
  expect(gateway.requests).toEqual([
    {
      url: '/3/device/device-token',
      headers: expect.objectContaining({
        'apns-topic': 'ca.childcarecompanion.app',
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': 'reminder-id',
        'apns-expiration': String(Date.parse('2027-02-01T13:30:00Z') / 1000),
      }),
      body: {
        aps: {
          alert: { title: 'Reminder for Maya', body: '1 medication scheduled for 8:00 a.m.' },
          sound: 'default',
          'interruption-level': 'time-sensitive',
        },
        body: { route: '/', childId: 'child-id' },
      },
    },
  ]);
});

test('an update is not time-sensitive', async () => {
  const { gateway, sender } = await createSender();

  await sender.sendNotification(buildPushMessage({ channel: 'updates' }));

  expect(gateway.requests[0].body.aps['interruption-level']).toBe('active');
});

test("authenticates with a JWT signed by the team's key", async () => {
  const { gateway, sender } = await createSender();

  await sender.sendNotification(buildPushMessage());

  const token = gateway.requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(token, gateway.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
});

test('410 Unregistered gives invalidToken', async () => {
  const { gateway, sender } = await createSender();
  gateway.response = { statusCode: 410, body: { reason: 'Unregistered' } };

  expect(await sender.sendNotification(buildPushMessage())).toBe('invalidToken');
});

test.each([
  [400, 'BadDeviceToken'],
  [403, 'InvalidProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s', async (statusCode, reason) => {
  const { gateway, sender } = await createSender();
  gateway.response = { statusCode, body: { reason } };

  await expect(sender.sendNotification(buildPushMessage())).rejects.toThrow(`reason=${reason}`);
});

test('opens a new connection after a timeout', async () => {
  const { gateway, sender } = await createSender({ requestTimeout: 50 });
  gateway.response = null;

  await expect(sender.sendNotification(buildPushMessage())).rejects.toThrow('reason=NoResponse');
  await expect(sender.sendNotification(buildPushMessage())).rejects.toThrow('reason=NoResponse');

  await expect.poll(() => gateway.sockets.length).toBe(2);
});
