import { createFakeServices } from '@care/dev-preview/fakes/fake-services.ts';

import { addCleanup } from './cleanups.ts';
import { NodeDatabaseStorage } from './node-database-storage.ts';
import { listRecords } from '../src/database/records.ts';
import { SessionManager } from '../src/session/session-manager.ts';
import { sessionListeners } from '../src/session-listeners.ts';

/** The app's real session, database and sync on fake device services, without screens. */
class TestDevice {
  constructor(server) {
    this.server = server;
    this.services = createFakeServices({
      apiUrl: server.url,
      databaseStorage: new NodeDatabaseStorage(),
    });
  }

  get session() {
    return this.sessionManager.session;
  }

  /** Starts the app, ending the running instance first. Storage persists. */
  async launchApp() {
    await this.sessionManager?.session?.stop();
    this.sessionManager = new SessionManager(this.services, sessionListeners);
    await this.sessionManager.restoreSession();
  }

  async signIn(user) {
    const { deviceId, userId, accessToken, refreshToken } = await this.server.createAccount({
      email: user.email,
    });
    this.deviceId = deviceId;
    await this.sessionManager.saveEligibility({ birthDate: '1988-04-12', region: 'CA-ON' });
    await this.sessionManager.signIn({ userId, accessToken, refreshToken });
    await this.runSync();
  }

  /** Waits for one sync and for the session's listeners. */
  async runSync() {
    await this.session.syncEngine.requestSync();
    await this.session?.reconcileDevice();
  }

  setOnline(isOnline) {
    this.services.network.setConnected(isOnline);
  }

  listRecords(collectionName, childId) {
    return listRecords(this.session.database, collectionName, childId);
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
  addCleanup(async () => {
    await device.session?.stop();
    const [unexpectedError] = device.services.errorReporter.reportedErrors;
    if (unexpectedError) throw unexpectedError;
  });

  if (user) await device.signIn(user);
  return device;
}
