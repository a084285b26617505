// Loopback servers that follow the documented contracts of APNs and FCM. A test sets `response` to
// `{ statusCode, body }`, or to null for a gateway that never answers.
import 'reflect-metadata';
import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { json, text } from 'node:stream/consumers';

import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

import { exportPrivateKey } from './export-private-key.ts';
import { listenOnLoopback, LOOPBACK_HOST, sendJson } from './loopback-server.ts';

export function buildPushMessage(overrides = {}) {
  return {
    pushToken: 'device-token',
    platform: 'ios',
    notificationId: 'reminder-id',
    expiresAt: '2027-02-01T13:30:00.000Z',
    title: 'Reminder for Maya',
    body: '1 medication scheduled for 8:00 a.m.',
    channel: 'doses',
    target: { route: '/', childId: 'child-id' },
    ...overrides,
  };
}

async function createTlsCredentials() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Loopback APNs',
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: LOOPBACK_HOST }])],
  });
  return { cert: certificate.toString(), key: exportPrivateKey(KeyObject.from(keys.privateKey)) };
}

async function handleMessageRequest(gateway, request, response) {
  gateway.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
  if (gateway.response) sendJson(response, gateway.response);
}

export async function startApnsGateway() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const tlsCredentials = await createTlsCredentials();
  const server = createSecureServer(tlsCredentials, (request, response) =>
    handleMessageRequest(gateway, request, response),
  );
  const { port, sockets } = await listenOnLoopback(server);

  const gateway = {
    requests: [],
    response: { statusCode: 200 },
    sockets,
    publicKey,
    senderOptions: {
      teamId: 'TEAM123456',
      keyId: 'KEY1234567',
      privateKey: exportPrivateKey(privateKey),
      bundleId: 'ca.childcarecompanion.app',
      environment: 'sandbox',
      connectionOptions: { address: LOOPBACK_HOST, port, ca: [Buffer.from(tlsCredentials.cert)] },
    },
  };
  return gateway;
}

/** Also serves Google's OAuth endpoint, and keeps each signed JWT in `assertions`. */
export async function startFcmGateway() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const server = createServer(async (request, response) => {
    if (!request.url.endsWith('/token')) return handleMessageRequest(gateway, request, response);
    gateway.assertions.push(new URLSearchParams(await text(request)).get('assertion'));
    sendJson(response, {
      statusCode: 200,
      body: { access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 },
    });
  });
  const { port } = await listenOnLoopback(server);
  const sendToLoopback = (request, sendRequest) =>
    sendRequest({
      ...request,
      url: `http://${LOOPBACK_HOST}:${port}${new URL(request.url).pathname}`,
      agent: undefined,
    });

  const gateway = {
    requests: [],
    response: { statusCode: 200, body: { name: 'projects/care/messages/1' } },
    assertions: [],
    publicKey,
    senderOptions: {
      projectId: 'care',
      clientEmail: 'push@care.example.com',
      privateKey: exportPrivateKey(privateKey),
      clock: { getTime: () => new Date('2027-02-01T13:00:00Z') },
      connectionOptions: { adapter: sendToLoopback },
    },
  };
  return gateway;
}
