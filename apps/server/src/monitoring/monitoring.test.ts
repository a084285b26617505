import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { createErrorReporter } from './error-reporter.ts';
import { createLoggerOptions } from './logger-options.ts';
import { listenOnLoopback, LOOPBACK_HOST } from '../../test/loopback-server.ts';
import { createTestContext } from '../../test/test-context.ts';

const MARKER = 'marker-maya-biphentin';

/** Starts a server that logs at every level, and reports to a loopback Sentry server. */
async function createMonitoredContext(dependencies = {}) {
  const [logLines, envelopes] = [[], []];
  const sentryServer = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.end('{}');
  });
  const { port } = await listenOnLoopback(sentryServer);

  const errorReporter = createErrorReporter(`http://key@${LOOPBACK_HOST}:${port}/1`);
  const loggerOptions = {
    ...createLoggerOptions('trace', errorReporter),
    stream: { write: (line) => logLines.push(line) },
  };
  const context = await createTestContext({
    owner: { email: `${MARKER}@example.com`, displayName: MARKER, hasAiConsent: true },
    dependencies: { ...dependencies, loggerOptions },
  });

  return {
    ...context,
    /** Rejects with a PostgreSQL error whose message quotes MARKER. */
    runFailingQuery: () => context.executeSql('select $1::uuid', [MARKER]),
    async getOutputs() {
      await errorReporter.flushEvents();
      return { logs: logLines.join(''), events: envelopes.join('') };
    },
  };
}

function expectRedactedError({ logs, events }, expectedText) {
  expect(logs).toContain(expectedText);
  expect(events).toContain(expectedText);
  expect(logs + events).not.toContain(MARKER);
}

test("a failed request reports its route, without its text, token or user's address", async () => {
  const { owner, child, aiClient, runFailingQuery, getOutputs } = await createMonitoredContext();
  aiClient.generateOutput = runFailingQuery;

  await owner.sendRequest(endpoints.sendChatMessage, {
    params: { childId: child.id },
    query: { signature: MARKER },
    body: { text: MARKER },
  });

  const outputs = await getOutputs();
  expectRedactedError(outputs, endpoints.sendChatMessage.path);
  expect(JSON.stringify(outputs)).not.toContain(owner.tokens.accessToken);
});

test("a constraint violation reports its SQLSTATE, without PostgreSQL's copy of the row", async () => {
  const { executeSql, logger, getOutputs } = await createMonitoredContext();
  const error = await executeSql(`update users set plan = 'unknown'`).catch((error) => error);
  expect(error.detail).toContain(MARKER);

  logger.error({ err: error }, 'Update failed');

  expectRedactedError(await getOutputs(), 'code=23514');
});

test('a failed sign-in mail reports the code of its cause, without the address', async () => {
  const { sendAnonymousRequest, owner, getOutputs } = await createMonitoredContext({
    sendMail: ({ to }) =>
      Promise.reject(Object.assign(new Error(to), { code: 'EENVELOPE', rejected: [to] })),
  });

  await sendAnonymousRequest(endpoints.requestSignInCode, { body: { email: owner.email } });

  expectRedactedError(await getOutputs(), 'code=EENVELOPE');
});

async function runFailingJob({ fileStore, runFailingQuery, executeSql, runQueuedJobs }) {
  fileStore.deleteFile = runFailingQuery;
  await executeSql(`select enqueue_job('deleteFiles', $1)`, [{ storageKeys: [MARKER] }]);
  await runQueuedJobs();
}

test('a failed job reports its name, without its payload or message', async () => {
  const context = await createMonitoredContext();

  await runFailingJob(context);

  expectRedactedError(await context.getOutputs(), '"jobName":"deleteFiles"');
});

test("the queue stores only the code of a job's error", async () => {
  const context = await createMonitoredContext();

  await runFailingJob(context);

  await expect
    .poll(() => context.executeSql('select last_error from graphile_worker.jobs'))
    .toEqual([{ last_error: 'code=22P02' }]);
});

test.each([
  ['alone', (error) => [error]],
  ['without a message', (error) => [{ err: error }]],
  ['with its own message', (error) => [{ err: error }, error.message]],
])('redacts an error that a library logs %s', async (_description, getArguments) => {
  const { logger, getOutputs } = await createMonitoredContext();

  logger.error(...getArguments(new RangeError(MARKER)));

  expectRedactedError(await getOutputs(), 'RangeError');
});

test('a WebSocket request to a signed URL does not log the signature', async () => {
  const { url, getOutputs } = await createMonitoredContext();

  const socket = new WebSocket(`${url.replace('http', 'ws')}/health?signature=${MARKER}`);
  await once(socket, 'close');

  expect((await getOutputs()).logs).not.toContain(MARKER);
});

test('a refused request is neither reported nor logged with its content', async () => {
  const { owner, getOutputs } = await createMonitoredContext();

  await owner.sendRequest(endpoints.createChild, { body: { name: MARKER, timeZone: MARKER } });

  expect(await getOutputs()).toEqual({ logs: expect.not.stringContaining(MARKER), events: '' });
});
