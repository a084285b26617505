import { once } from 'node:events';
import { createServer } from 'node:net';

import { ApiUser, requireSuccess, sendRequest } from '@care/dev-server/api-user';
import { startMailInbox } from '@care/dev-server/mail-inbox';
import { endpoints } from '@care/domain/api/endpoints';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { openSocket } from '../test/change-messages.ts';
import { buildChatResult } from '../test/chat-context.ts';
import { ensureTestDatabase } from '../test/databases.ts';
import { startEntryPoint } from '../test/entry-point-process.ts';
import { listenOnLoopback, LOOPBACK_HOST } from '../test/loopback-server.ts';
import { createProductionEnvironment } from '../test/production-environment.ts';
import { ELIGIBILITY, requestSignInCode } from '../test/sign-in.ts';

const EMAIL = 'marker-parent@example.com';
const SERVER_URL_PATTERN = /"serverUrl":"(.+?)"/;
const POLL_OPTIONS = { timeout: 50_000 };

/** Starts a loopback Messages API, which awaits `onRequest` before it answers. */
async function startAiServer(onRequest) {
  const server = fastify({ forceCloseConnections: true });
  onTestFinished(() => server.close());
  server.post('/v1/messages', async () => {
    await onRequest?.();
    const text = JSON.stringify(buildChatResult({ reply: 'Marker reply' }).output);
    return { type: 'message', stop_reason: 'end_turn', content: [{ type: 'text', text }] };
  });
  return server.listen({ host: '127.0.0.1', port: 0 });
}

/** Starts main.ts on an empty database. */
async function startProductionServer({ onAiRequest } = {}) {
  const mailInbox = await startMailInbox();
  onTestFinished(() => mailInbox.close());
  const databaseSuffix = `main_${crypto.randomUUID().slice(0, 8)}`;
  const environment = await createProductionEnvironment({
    PORT: '0',
    DATABASE_URL: await ensureTestDatabase(databaseSuffix, { isMigrated: false }),
    SMTP_URL: mailInbox.smtpUrl,
    AI_BASE_URL: await startAiServer(onAiRequest),
    REGION_ALLOWED_PREFIXES: '127.0.0.1/32',
  });

  const serverProcess = startEntryPoint('main.ts', environment);
  await expect.poll(serverProcess.getOutput, POLL_OPTIONS).toMatch(SERVER_URL_PATTERN);
  return {
    ...serverProcess,
    mailInbox,
    url: SERVER_URL_PATTERN.exec(serverProcess.getOutput())[1],
  };
}

async function signInUser({ url, mailInbox }) {
  const signInCode = await requestSignInCode({ url, mailInbox }, EMAIL);
  const response = await sendRequest(url, endpoints.signInWithCode, {
    body: { ...ELIGIBILITY, email: EMAIL, signInCode },
  });
  return new ApiUser(url, requireSuccess(response));
}

async function sendFirstChatMessage(user) {
  const child = await user.createChild({ name: 'Marker child' });
  await user.sendRequest(endpoints.setAiConsent, { body: { isGranted: true } });
  return user.sendRequest(endpoints.sendChatMessage, {
    params: { childId: child.id },
    body: { text: 'Marker question' },
  });
}

test('signs a user in and serves a chat message, without logging either', async () => {
  const server = await startProductionServer();

  const response = await sendFirstChatMessage(await signInUser(server));
  server.sendSignal('SIGTERM');

  expect(response.body).toMatchObject({ kind: 'answer', reply: 'Marker reply' });
  expect(await server.exit).toEqual({ exitCode: 0, output: expect.not.stringMatching(/marker/i) });
});

test('on SIGTERM, completes the request in progress, closes the WebSockets and exits', async () => {
  const server = await startProductionServer({
    async onAiRequest() {
      server.sendSignal('SIGTERM');
      await once(socket, 'close');
    },
  });
  const user = await signInUser(server);
  const socket = openSocket(server, user.tokens.accessToken);
  await once(socket, 'open');

  const response = await sendFirstChatMessage(user);

  expect(response.statusCode).toBe(200);
  expect(await server.exit).toMatchObject({ exitCode: 0 });
});

test('exits with the list of missing settings, and no stack', async () => {
  const { exitCode, output } = await startEntryPoint('main.ts').exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Invalid configuration.*\n(- \w+ is missing\n)+$/);
});

test('exits with one line if PostgreSQL is unreachable', async () => {
  const { port } = await listenOnLoopback(createServer((socket) => socket.destroy()));
  const environment = await createProductionEnvironment({
    DATABASE_URL: `postgres://care:marker@${LOOPBACK_HOST}:${port}/care`,
  });

  const { exitCode, output } = await startEntryPoint('main.ts', environment).exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/);
  expect(output).not.toContain('marker');
});
