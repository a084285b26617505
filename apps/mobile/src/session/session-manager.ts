import { endpoints } from '@care/domain/api/endpoints';
import type { Eligibility } from '@care/domain/auth/eligibility';
import type { SessionTokens } from '@care/domain/auth/endpoints';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadCredential, saveCredential } from './credential-storage.ts';
import { queueSignOut, reportQueuedSignOut } from './pending-sign-outs.ts';
import { startSession, type Session, type SessionListener } from './session.ts';
import { countUnsyncedRows, eraseSyncedData } from './unsynced-data.ts';
import { ApiClient } from '../api/api-client.ts';
import type { RequestError } from '../api/request-error.ts';
import { openDatabase, type Database } from '../database/database.ts';
import { getSetting } from '../database/settings.ts';
import type { Services } from '../services/services.ts';
import { syncEpochSetting } from '../sync/sync-epoch.ts';

export interface AuthState {
  status: 'loading' | 'ready' | 'failed';
  session: Session | null;
  /** The answers on the Welcome screen. They outlast an expired session, but not a sign-out. */
  eligibility: Eligibility | null;
  /** Whether the server ended the last session, rather than the user. */
  wasSessionRefused: boolean;
}

/** Starts and ends sessions. */
export class SessionManager {
  readonly state: StoreApi<AuthState> = createStore<AuthState>(() => ({
    status: 'loading',
    session: null,
    eligibility: null,
    wasSessionRefused: false,
  }));
  readonly services: Services;
  readonly #listeners: SessionListener[];
  #restoration = Promise.resolve();
  #sessionThatRequestedDeletion: Session | null = null;

  constructor(services: Services, listeners: SessionListener[]) {
    this.services = services;
    this.#listeners = listeners;
    services.network.subscribe(() => void reportQueuedSignOut(services));
    services.backgroundTask.defineTask(async () => {
      await this.#restoration;
      await this.session?.syncEngine.requestSync();
      await this.session?.reconcileDevice();
    });
  }

  get session(): Session | null {
    return this.state.getState().session;
  }

  /** Resumes the stored session, without a request. */
  restoreSession(): Promise<void> {
    this.state.setState({ status: 'loading' });
    this.#restoration = this.#loadStoredSession().then(
      () => this.state.setState({ status: 'ready' }),
      (error: unknown) => {
        this.services.errorReporter.reportError(error);
        this.state.setState({ status: 'failed' });
      },
    );
    void this.#restoration.then(() => reportQueuedSignOut(this.services));
    return this.#restoration;
  }

  async saveEligibility(eligibility: Eligibility | null): Promise<void> {
    await saveCredential(this.services.secureStorage, 'eligibility', eligibility);
    this.state.setState({ eligibility });
  }

  async signIn(tokens: SessionTokens): Promise<void> {
    const { secureStorage, databaseStorage } = this.services;
    const { database } = await openDatabase(await databaseStorage.openDatabase(tokens.userId));
    await saveCredential(secureStorage, 'tokens', tokens);
    const session = await this.#startSession(tokens, database);
    this.state.setState({ session, wasSessionRefused: false });
    void reportQueuedSignOut(this.services);
  }

  /** Deletes the user's database, including writes that have not synced. It also works offline. */
  async signOut(): Promise<void> {
    if (!this.session) return;
    await this.#eraseSession(this.session);
    await reportQueuedSignOut(this.services);
  }

  /** Deletes the account on the server, and then signs out. */
  async deleteAccount(): Promise<void> {
    // The session can expire before the response arrives, or after a lost one.
    this.#sessionThatRequestedDeletion = this.session;
    await this.session?.api.sendRequest(endpoints.deleteAccount, {});
    await this.signOut();
  }

  async #loadStoredSession(): Promise<void> {
    const { secureStorage, databaseStorage } = this.services;
    this.state.setState({ eligibility: await loadCredential(secureStorage, 'eligibility') });
    const tokens = await loadCredential(secureStorage, 'tokens');
    if (!tokens) return;

    const { database, isNew } = await openDatabase(
      await databaseStorage.openDatabase(tokens.userId),
    );
    const session = await this.#startSession(tokens, database);
    // The iOS keychain survives a reinstall, which must not leave the previous user signed in.
    if (isNew || tokens.isSigningOut) await this.#eraseSession(session);
    else this.state.setState({ session });
  }

  #startSession(tokens: SessionTokens, database: Database): Promise<Session> {
    const { services } = this;
    const api: ApiClient = new ApiClient(services, tokens, {
      saveTokens: async (refreshedTokens) => {
        // A refresh that ends after its session must not overwrite the next session's tokens.
        if (this.session?.api === api)
          await saveCredential(services.secureStorage, 'tokens', refreshedTokens);
      },
      getSyncEpoch: () => getSetting(database, syncEpochSetting),
      onRefreshRefused: (refusal) => {
        if (this.session?.api !== api) return;
        this.#endRefusedSession(this.session, refusal).catch(this.#reportError);
      },
    });
    const { userId } = tokens;
    return startSession({ userId, database, api, services, listeners: this.#listeners });
  }

  #eraseSession(session: Session): Promise<void> {
    return this.#endSession(session, async () => {
      await queueSignOut(this.services);
      await this.saveEligibility(null);
      await this.#stopAndCleanUp(session);
      return 'deleteDatabase';
    });
  }

  /** Unsynced data stays, and syncs when the same user signs in again. */
  #endRefusedSession(session: Session, { errorCode }: RequestError): Promise<void> {
    if (session === this.#sessionThatRequestedDeletion) return this.#eraseSession(session);

    this.state.setState({ wasSessionRefused: true });
    return this.#endSession(session, async () => {
      if (errorCode !== 'SESSION_ENDED') {
        // The server was restored from a backup, so it can lack records that had synced.
        await session.stop();
        return 'keepDatabase';
      }

      await this.#stopAndCleanUp(session);
      const rowCounts = Object.values(await countUnsyncedRows(session.database));
      if (rowCounts.every((rowCount) => rowCount === 0)) return 'deleteDatabase';
      await eraseSyncedData(session.database);
      return 'keepDatabase';
    });
  }

  async #stopAndCleanUp(session: Session): Promise<void> {
    await session.stop();
    for (const listener of this.#listeners) {
      await listener.cleanUp?.(session).catch(this.#reportError);
    }
  }

  /** The `loading` status keeps a new sign-in from overlapping the end of `session`. */
  async #endSession(
    session: Session,
    stopSession: () => Promise<'keepDatabase' | 'deleteDatabase'>,
  ): Promise<void> {
    const { secureStorage, databaseStorage } = this.services;
    this.state.setState({ status: 'loading', session: null });
    session.api.abortRequests();
    try {
      const outcome = await stopSession();
      await session.database.destroy();
      if (outcome === 'deleteDatabase') await databaseStorage.deleteDatabase(session.userId);
      // Last, so that an app that is killed before this line repeats the steps at its next launch.
      await saveCredential(secureStorage, 'tokens', null);
    } finally {
      this.state.setState({ status: 'ready' });
    }
  }

  readonly #reportError = (error: unknown): void => this.services.errorReporter.reportError(error);
}
