// Runs Sentry's real JavaScript SDK. Without its native module, it sends events through `fetch`.
import { addBreadcrumb, close, flush, setExtra, setUser } from '@sentry/react-native';

import { createErrorReporter } from './error-reporter.ts';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9', osName: 'Android', osVersion: '16' }));

const DSN = 'http://key@127.0.0.1/1';
const MARKER = 'MARKER-Maya-Biphentin';
const FRAME = '    at saveNote (address at index.android.bundle:1:2048)';

let envelopes;

beforeEach(() => {
  envelopes = [];
  globalThis.fetch = async (_url, { body }) => {
    envelopes.push(body);
    return new Response('{}');
  };
});

afterEach(() => close());

function buildError(message, fields = {}) {
  return Object.assign(
    new TypeError(message),
    { stack: `TypeError: ${message}\n${FRAME}` },
    fields,
  );
}

async function getSentText() {
  await flush();
  expect(envelopes).toHaveLength(1);
  return envelopes[0];
}

test("sends an error's class, code and stack frames", async () => {
  createErrorReporter(DSN).reportError(buildError(MARKER, { code: 'ERR_SQLITE' }));

  const event = JSON.parse((await getSentText()).split('\n')[2]);

  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'code=ERR_SQLITE',
      stacktrace: { frames: [{ function: 'saveNote' }] },
    },
  ]);
});

test.each([
  ['the message', buildError(MARKER)],
  ['a message line in the form of a frame', buildError(`Note:\n    at ${MARKER} (school:10:30)`)],
  ['a signed URL', buildError(`GET https://care.example.com/v1/files?signature=${MARKER}`)],
  ['a property', buildError('Failed', { parameters: [MARKER] })],
  ['a cause', buildError('Failed', { cause: new Error(MARKER) })],
  ['a thrown string', MARKER],
  ['a thrown object', { text: MARKER }],
])('sends no text from %s', async (_description, error) => {
  createErrorReporter(DSN).reportError(error);

  expect(await getSentText()).not.toContain(MARKER);
});

test('sends no breadcrumb, user or extra data', async () => {
  const errorReporter = createErrorReporter(DSN);
  addBreadcrumb({ message: MARKER });
  setUser({ email: `${MARKER}@example.com` });
  setExtra('accessToken', MARKER);

  errorReporter.reportError(buildError('Failed'));

  expect(await getSentText()).not.toContain(MARKER);
});

test('sends nothing without a DSN', async () => {
  createErrorReporter('').reportError(buildError('Failed'));
  await flush();

  expect(envelopes).toEqual([]);
});
