import { listRecords } from '../src/database/records.ts';
import { SessionManager } from '../src/session/session-manager.ts';

/**
 * The app's real session, database and sync, without screens. It imports no React Native module, so
 * it runs in Vitest as well as in Jest.
 */
export class HeadlessDevice {
  constructor(services, listeners) {
    this.services = services;
    this.listeners = listeners;
  }

  get session() {
    return this.sessionManager?.session;
  }

  /** Starts the app, ending the running instance first. Storage persists. */
  async launchApp() {
    await this.session?.stop();
    this.sessionManager = new SessionManager(this.services, this.listeners);
    await this.sessionManager.restoreSession();
  }

  /** Throws the first unexpected error that the app has reported. */
  async stopApp() {
    await this.session?.stop();
    const [unexpectedError] = this.services.errorReporter.reportedErrors;
    if (unexpectedError) throw unexpectedError;
  }

  /** Waits for one sync and for the session's listeners. Returns whether the sync succeeded. */
  async runSync() {
    const { syncEngine } = this.session;
    await syncEngine.requestSync();
    const { hasFailed } = syncEngine.status.getState();
    await this.session?.reconcileDevice();
    return !hasFailed;
  }

  setOnline(isOnline) {
    this.services.network.setConnected(isOnline);
  }

  listRecords(collectionName, childId) {
    return listRecords(this.session.database, collectionName, childId);
  }

  listRows(tableName) {
    return this.session.database.selectFrom(tableName).selectAll().execute();
  }
}
