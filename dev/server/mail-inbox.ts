import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { normalizeEmail } from '@care/domain/auth/email';
import type { MailMessage } from '@care/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. Without `to`, lists every message. */
  listMessages(to?: string): MailMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a loopback port that keeps each message in memory. */
export async function startMailInbox(
  onMessage?: (message: MailMessage) => void,
): Promise<MailInbox> {
  const messages: MailMessage[] = [];

  async function receiveMessage(stream: Readable, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) {
      const message = { to: address, subject, text };
      messages.push(message);
      onMessage?.(message);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      void receiveMessage(stream, session).then(() => done(), done),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: (to) => messages.filter((message) => !to || message.to === normalizeEmail(to)),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
