import { ApiError } from '@care/server/http/api-error';
import type { FastifyInstance } from 'fastify';

import type { MailInbox } from './mail-inbox.ts';

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

export function registerDevRoutes(server: FastifyInstance, mailInbox: MailInbox): void {
  server.get<{ Querystring: { to?: string } }>('/dev/mail', (request) => {
    // The mail holds sign-in codes, and `npm run dev:phone` listens on the local network.
    if (!LOOPBACK_ADDRESS_PATTERN.test(request.ip)) {
      throw new ApiError('FORBIDDEN', '/dev routes answer loopback addresses only');
    }
    return { messages: mailInbox.listMessages(request.query.to?.toString()) };
  });
}
