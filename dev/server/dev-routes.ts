import { ApiError } from '@care/server/http/api-error';
import type { FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';

import type { MailInbox } from './mail-inbox.ts';

export function registerDevRoutes(server: FastifyInstance, mailInbox: MailInbox): void {
  server.get<{ Querystring: { to?: string } }>('/dev/mail', (request) => {
    // The mail holds sign-in codes, and `npm run dev:phone` listens on the local network.
    if (ipaddr.process(request.ip).range() !== 'loopback') {
      throw new ApiError('FORBIDDEN', '/dev routes answer loopback addresses only');
    }
    return { messages: mailInbox.listMessages(request.query.to?.toString()) };
  });
}
