import { inspect } from 'node:util';

import { expect, test } from 'vitest';

import { redactError } from './redact-error.ts';

const MARKER = 'Maya took Biphentin';

test('keeps the class name, the code and the stack frames', () => {
  const error = Object.assign(new RangeError(MARKER), { code: '22P02' });

  expect(redactError(error)).toMatchObject({
    name: 'RangeError',
    message: 'code=22P02',
    stack: expect.stringContaining('redact-error.test.ts'),
  });
});

test('keeps the code of a cause', () => {
  const cause = Object.assign(new Error(MARKER), { code: 'ECONNREFUSED' });

  expect(redactError(new Error('', { cause })).cause.message).toBe('code=ECONNREFUSED');
});

test.each([
  ['the message', new Error(MARKER)],
  ['a message line in the form of a frame', new Error(`Note:\n    at ${MARKER} (a.ts:1:2)`)],
  ['a message that was replaced', Object.assign(new Error(MARKER), { message: 'Other' })],
  ['a property', Object.assign(new Error(), { detail: MARKER })],
  ['the code', Object.assign(new Error(), { code: MARKER })],
  ['a cause', new Error('', { cause: new Error(MARKER) })],
  ['a cause that is not an error', new Error('', { cause: { text: MARKER } })],
  ['an aggregated error', new AggregateError([new Error(MARKER)])],
  ['a thrown string', MARKER],
  ['a thrown object', { message: MARKER }],
])('removes text in %s', (_description, error) => {
  expect(inspect(redactError(error), { showHidden: true, depth: null })).not.toContain(MARKER);
});

test('accepts an error that is its own cause', () => {
  const error = new Error();
  error.cause = error;

  expect(redactError(error).cause).toBeInstanceOf(Error);
});

test('returns a redacted error unchanged', () => {
  const redactedError = redactError(new Error());

  expect(redactError(redactedError)).toBe(redactedError);
});
