import { SECOND_MS } from '@care/domain/time/durations';
import { createTransport } from 'nodemailer';

import { isLoopbackUrl } from '../http/is-loopback-url.ts';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (message: MailMessage) => Promise<void>;

interface SmtpOptions {
  smtpUrl: string;
  fromAddress: string;
  /** Accepts a server without STARTTLS. A loopback server never needs it. */
  allowsPlaintext?: boolean;
}

export function createSmtpSender({ smtpUrl, fromAddress, allowsPlaintext }: SmtpOptions): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !allowsPlaintext && !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
  });

  return async ({ to, subject, text }) => {
    // An address object is not parsed as a list, so `to` cannot add a recipient.
    await transport.sendMail({ from: fromAddress, to: { name: '', address: to }, subject, text });
  };
}
