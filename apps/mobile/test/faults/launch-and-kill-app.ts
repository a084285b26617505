import { SessionManager } from '../../src/session/session-manager.ts';

/** Calls `startStep` before each SQL statement, credential write, request and response. */
function instrumentServices(services, startStep) {
  const { databaseStorage, secureStorage, network } = services;
  const wrapStep =
    (runStep) =>
    async (...args) => {
      await startStep();
      return runStep(...args);
    };
  const sendRequest = wrapStep((url, init) => network.fetch(url, init));
  const receiveResponse = wrapStep((response) => response);

  return {
    ...services,
    databaseStorage: {
      async openDatabase(userId) {
        const connection = await databaseStorage.openDatabase(userId);
        return { ...connection, execute: wrapStep(connection.execute) };
      },
    },
    secureStorage: {
      getItem: (key) => secureStorage.getItem(key),
      setItem: wrapStep((key, value) => secureStorage.setItem(key, value)),
      deleteItem: wrapStep((key) => secureStorage.deleteItem(key)),
    },
    network: {
      fetch: async (url, init) => receiveResponse(await sendRequest(url, init)),
      subscribe: (listener) => network.subscribe(listener),
    },
  };
}

/** Launches the app, and stops it when the sync that the launch starts has ended. */
async function runFirstSync(services) {
  const sessionManager = new SessionManager(services, []);
  await sessionManager.restoreSession();
  await sessionManager.session.stop();
}

/**
 * Launches the app, and kills it after `stepCount` steps. No later step ever settles, so no `catch`
 * or `finally` block runs. Returns false if the launch and its sync ended first.
 */
export async function launchAndKillApp({ services }, stepCount) {
  const kill = Promise.withResolvers();
  let startedStepCount = 0;

  async function startStep() {
    startedStepCount += 1;
    if (startedStepCount <= stepCount) return;
    kill.resolve();
    await new Promise(() => {});
  }
  await Promise.race([runFirstSync(instrumentServices(services, startStep)), kill.promise]);

  // SQLite does this when it opens the file of a killed process.
  for (const database of services.databaseStorage.databasesByUserId.values()) {
    if (database.isTransaction) database.exec('rollback');
  }
  return startedStepCount > stepCount;
}
