import { createFakeServices } from '@care/dev-preview/fakes/fake-services.ts';
import { waitFor } from '@testing-library/react-native';

import { addCleanup } from './cleanups.ts';
import { HeadlessDevice } from './headless-device.ts';
import { NodeDatabaseStorage } from './node-database-storage.ts';
import { waitForHandshakes } from './observed-web-socket.ts';
import { sessionListeners } from '../src/session-listeners.ts';

class TestDevice extends HeadlessDevice {
  constructor(server) {
    const databaseStorage = new NodeDatabaseStorage();
    super(createFakeServices({ apiUrl: server.url, databaseStorage }), sessionListeners);
    this.server = server;
  }

  async signIn(user) {
    const { deviceId, userId, accessToken, refreshToken } = await this.server.createAccount({
      email: user.email,
    });
    this.deviceId = deviceId;
    await this.sessionManager.saveEligibility({ birthDate: '1988-04-12', region: 'CA-ON' });
    await this.sessionManager.signIn({ userId, accessToken, refreshToken });
    await this.runSync();
    // The socket starts another sync when it opens, which must not overlap the test's first step.
    await waitForHandshakes();
    await this.runSync();
  }

  waitForSessionEnd() {
    // Jest overflows the stack if a failed attempt prints the session.
    return waitFor(() => {
      const { status, session } = this.sessionManager.state.getState();
      expect({ status, hasSession: session !== null }).toEqual({
        status: 'ready',
        hasSession: false,
      });
    });
  }
}

/**
 * Returns a device that is signed in as `user`, if given, and has synced. Its clock starts at the
 * server's. The test fails if the app reports an unexpected error.
 */
export async function createDevice(server, user) {
  const device = new TestDevice(server);
  device.services.deviceClock.setTime(await server.evaluate('clock.getTime'));
  await device.launchApp();
  addCleanup(() => device.stopApp());

  if (user) await device.signIn(user);
  return device;
}
