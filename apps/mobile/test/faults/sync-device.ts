import { FakeBackgroundTask } from '@care/dev-preview/fakes/fake-background-task.ts';
import { FakeErrorReporter } from '@care/dev-preview/fakes/fake-error-reporter.ts';
import { FakeNetwork } from '@care/dev-preview/fakes/fake-network.ts';
import { FakeNotificationService } from '@care/dev-preview/fakes/fake-notification-service.ts';
import { FakeSecureStorage } from '@care/dev-preview/fakes/fake-secure-storage.ts';
import { systemClock } from '@care/domain/time/clock';
import { expect, onTestFinished } from 'vitest';

import { listRecords } from '../../src/database/records.ts';
import { pushTokenListener } from '../../src/features/notifications/push-token-listener.ts';
import { SessionManager } from '../../src/session/session-manager.ts';
import { NodeDatabaseStorage } from '../node-database-storage.ts';

/**
 * The app's real session, database and sync. Unlike TestDevice it imports no React Native module,
 * so it runs in Vitest, beside the server processes.
 */
class SyncDevice {
  constructor(apiUrl) {
    this.services = {
      apiUrl,
      deviceClock: systemClock,
      databaseStorage: new NodeDatabaseStorage(),
      secureStorage: new FakeSecureStorage(),
      backgroundTask: new FakeBackgroundTask(),
      errorReporter: new FakeErrorReporter(),
      network: new FakeNetwork(),
      notifications: new FakeNotificationService(),
    };
  }

  get session() {
    return this.sessionManager.session;
  }

  async launchApp() {
    this.sessionManager = new SessionManager(this.services, [pushTokenListener]);
    await this.sessionManager.restoreSession();
  }

  signIn({ userId, accessToken, refreshToken }) {
    return this.sessionManager.signIn({ userId, accessToken, refreshToken });
  }

  /** Returns whether the sync succeeded. */
  async runSync() {
    const { syncEngine, reconcileDevice } = this.session;
    await syncEngine.requestSync();
    const { hasFailed } = syncEngine.status.getState();
    await reconcileDevice();
    return !hasFailed;
  }

  /** Retries without the app's backoff. */
  async syncUntilSuccess() {
    await expect.poll(() => this.runSync()).toBe(true);
  }

  listRecords(collectionName, childId) {
    return listRecords(this.session.database, collectionName, childId);
  }

  listUnsavedWrites() {
    return this.session.database.selectFrom('unsavedWrites').selectAll().execute();
  }
}

/** Returns a device that has signed in and synced. An error that the app reports fails the test. */
export async function startDevice(apiUrl, tokens) {
  const device = new SyncDevice(apiUrl);
  await device.launchApp();
  onTestFinished(async () => {
    await device.session?.stop();
    expect(device.services.errorReporter.reportedErrors).toEqual([]);
  });

  await device.signIn(tokens);
  await device.syncUntilSuccess();
  return device;
}
