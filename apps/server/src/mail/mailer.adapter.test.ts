import { createServer } from 'node:net';

import { startMailInbox } from '@care/dev-server/mail-inbox';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createSmtpSender } from './mailer.ts';
import { listenOnLoopback, LOOPBACK_HOST } from '../../test/loopback-server.ts';
import { isLoopbackUrl } from '../http/is-loopback-url.ts';

vi.mock('../http/is-loopback-url.ts');

const MESSAGE = { to: 'parent@example.com', subject: 'Subject', text: 'Text' };

/** The server does not offer STARTTLS. */
async function startPlaintextServer({ isLoopback, allowsPlaintext }) {
  vi.mocked(isLoopbackUrl).mockReturnValue(isLoopback);
  const { smtpUrl, listMessages, close } = await startMailInbox();
  onTestFinished(close);
  const sendMail = createSmtpSender({ smtpUrl, fromAddress: 'hello@example.com', allowsPlaintext });
  return { sendMail, listMessages };
}

test('sends nothing to a remote server without TLS', async () => {
  const { sendMail, listMessages } = await startPlaintextServer({ isLoopback: false });

  await expect(sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });

  expect(listMessages()).toEqual([]);
});

test.each([
  ['to a loopback server', { isLoopback: true }],
  ['if the operator allows it', { isLoopback: false, allowsPlaintext: true }],
])('sends without TLS %s', async (_description, options) => {
  const { sendMail, listMessages } = await startPlaintextServer(options);

  await sendMail(MESSAGE);

  expect(listMessages(MESSAGE.to)).toHaveLength(1);
});

test('fails after the timeout if the server never answers', async () => {
  const { port } = await listenOnLoopback(createServer());
  const smtpUrl = `smtp://${LOOPBACK_HOST}:${port}`;
  const sendMail = createSmtpSender({ smtpUrl, fromAddress: 'hello@example.com' });

  await expect(sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
