import { endpoints } from '@care/domain/api/endpoints';
import { DAY_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { createTestContext } from '../../../test/test-context.ts';

async function listDevices(user) {
  return (await user.sendRequest(endpoints.listDevices)).body.devices;
}

function signOutDevice(user, { deviceId }) {
  return user.sendRequest(endpoints.signOutDevice, { params: { deviceId } });
}

test("lists only the user's devices, with the caller's first", async () => {
  const { owner, createUser } = await createTestContext();
  const secondDevice = await createUser({ email: owner.email });
  await createUser();

  expect(await listDevices(owner)).toMatchObject([
    { id: owner.deviceId, name: 'Pixel 9', isCurrent: true },
    { id: secondDevice.deviceId, isCurrent: false },
  ]);
});

test('omits a device whose refresh token has expired', async () => {
  const { owner, createUser, clock } = await createTestContext();
  clock.advanceTime(91 * DAY_MS);
  const newDevice = await createUser({ email: owner.email });

  expect(await listDevices(newDevice)).toMatchObject([{ id: newDevice.deviceId }]);
});

test("a remote sign-out ends only that device's tokens", async () => {
  const { owner, createUser } = await createTestContext();
  const secondDevice = await createUser({ email: owner.email });

  await signOutDevice(owner, secondDevice);

  expect((await secondDevice.sendRequest(endpoints.listChildren)).statusCode).toBe(401);
  expect((await owner.sendRequest(endpoints.listChildren)).statusCode).toBe(200);
});

test("a user cannot sign out another user's device", async () => {
  const { owner, createUser } = await createTestContext();

  const response = await signOutDevice(await createUser(), owner);

  expect(response.statusCode).toBe(403);
  expect(await listDevices(owner)).toHaveLength(1);
});
