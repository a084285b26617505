import type pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker releases its LISTEN connection twice if that is cut while the runner stops. pg
 * throws at the second release, where nothing catches it, and the process would end.
 */
export function ignoreRepeatedReleases(pool: pg.Pool): pg.Pool {
  const connect = pool.connect.bind(pool);

  function connectWithCallback(callback: ConnectCallback): void {
    connect((error, client) => {
      let isReleased = false;
      callback(error, client, (releaseError?: Error) => {
        if (!isReleased) client?.release(releaseError);
        isReleased = true;
      });
    });
  }

  return Object.assign(pool, {
    connect: (callback?: ConnectCallback) => (callback ? connectWithCallback(callback) : connect()),
  });
}
