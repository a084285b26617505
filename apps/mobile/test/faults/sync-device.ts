import { createHeadlessServices } from '@care/dev-preview/fakes/headless-services.ts';
import { systemClock } from '@care/domain/time/clock';
import { expect, onTestFinished } from 'vitest';

import { pushTokenListener } from '../../src/features/notifications/push-token-listener.ts';
import { HeadlessDevice } from '../headless-device.ts';
import { NodeDatabaseStorage } from '../node-database-storage.ts';

class SyncDevice extends HeadlessDevice {
  constructor(apiUrl) {
    const services = createHeadlessServices({ apiUrl, databaseStorage: new NodeDatabaseStorage() });
    super({ ...services, deviceClock: systemClock }, [pushTokenListener]);
  }

  signIn({ userId, accessToken, refreshToken }) {
    return this.sessionManager.signIn({ userId, accessToken, refreshToken });
  }

  /** Retries without the app's backoff. */
  async syncUntilSuccess() {
    await expect.poll(() => this.runSync()).toBe(true);
  }
}

/** Returns a device that has signed in and synced. An error that the app reports fails the test. */
export async function startDevice(apiUrl, tokens) {
  const device = new SyncDevice(apiUrl);
  await device.launchApp();
  onTestFinished(() => device.stopApp());

  await device.signIn(tokens);
  await device.syncUntilSuccess();
  return device;
}
