import { endpoints } from '@care/domain/api/endpoints';
import type { Eligibility } from '@care/domain/auth/eligibility';
import type { SessionTokens } from '@care/domain/auth/endpoints';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadCredential, saveCredential } from './credential-storage.ts';
import { queueSignOut, reportQueuedSignOut } from './pending-sign-outs.ts';
import { startSession, type Session, type SessionListener } from './session.ts';
import { ApiClient } from '../api/api-client.ts';
import { openDatabase, type Database } from '../database/database.ts';
import type { Services } from '../services/services.ts';

export interface AuthState {
  status: 'loading' | 'ready' | 'failed';
  session: Session | null;
  /** The answers on the Welcome screen. They outlast an expired session, but not a sign-out. */
  eligibility: Eligibility | null;
}

/** Starts and ends sessions. */
export class SessionManager {
  readonly state: StoreApi<AuthState> = createStore<AuthState>(() => ({
    status: 'loading',
    session: null,
    eligibility: null,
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
    void reportQueuedSignOut(this.services);
    this.state.setState({ status: 'loading' });
    this.#restoration = this.#loadStoredSession().then(
      () => this.state.setState({ status: 'ready' }),
      (error: unknown) => {
        this.services.errorReporter.reportError(error);
        this.state.setState({ status: 'failed' });
      },
    );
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
    await this.#startSession(tokens, database);
  }

  /** Deletes the user's database, including writes that have not synced. It also works offline. */
  async signOut(): Promise<void> {
    const { session } = this;
    if (!session) return;

    await queueSignOut(this.services);
    await this.#endSession(session, async () => {
      await this.saveEligibility(null);
      for (const listener of this.#listeners) {
        await listener
          .cleanUp?.(session)
          .catch((error: unknown) => this.services.errorReporter.reportError(error));
      }
      await session.database.destroy();
      await this.services.databaseStorage.deleteDatabase(session.userId);
    });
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
    if (isNew) {
      // The iOS keychain survives a reinstall, which must not leave the previous user signed in.
      await saveCredential(secureStorage, 'tokens', null);
      await this.saveEligibility(null);
      await database.destroy();
    } else {
      await this.#startSession(tokens, database);
    }
  }

  async #startSession(tokens: SessionTokens, database: Database): Promise<void> {
    const { services } = this;
    const api: ApiClient = new ApiClient(services, tokens, {
      saveTokens: async (refreshedTokens) => {
        // A refresh that ends after its session must not overwrite the next session's tokens.
        if (this.session?.api === api)
          await saveCredential(services.secureStorage, 'tokens', refreshedTokens);
      },
      onSessionExpired: () => {
        const { session } = this;
        if (session?.api !== api) return;
        if (session === this.#sessionThatRequestedDeletion) {
          void this.signOut();
        } else {
          // The database stays, so pending writes sync when the same user signs in again.
          void this.#endSession(session, () => database.destroy());
        }
      },
    });
    const session = await startSession({
      userId: tokens.userId,
      database,
      api,
      services,
      listeners: this.#listeners,
    });
    this.state.setState({ session });
  }

  /** The `loading` status keeps a new sign-in from overlapping the end of `session`. */
  async #endSession(session: Session, releaseDatabase: () => Promise<void>): Promise<void> {
    this.state.setState({ status: 'loading', session: null });
    try {
      await saveCredential(this.services.secureStorage, 'tokens', null);
      await session.stop();
      await releaseDatabase();
    } finally {
      this.state.setState({ status: 'ready' });
    }
  }
}
