import { endpoints } from '@care/domain/api/endpoints';
import { EXPORT_MIME_TYPE } from '@care/domain/export/endpoints';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { estimateExportBytes } from './account-queries.ts';
import { listExportEntries } from './export-entries.ts';
import { createZipStream } from './zip-stream.ts';
import type { ServerContext } from '../../context.ts';
import { signUrl, verifySignedUrl } from '../../files/signed-urls.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

const DOWNLOAD_RATE_LIMIT: RateLimit = {
  name: 'exportDownload',
  maximumCount: 10,
  windowMs: HOUR_MS,
};
/** The app cannot read a download's `errorCode`, so the request for its URL is limited too. */
const URL_RATE_LIMIT: RateLimit = { ...DOWNLOAD_RATE_LIMIT, name: 'exportUrl' };

export function registerExportRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    server,
    endpoints.createExportUrl,
    async ({ userId, deviceId, runTransaction }) => {
      const estimatedBytes = await runTransaction(estimateExportBytes);
      await consumeRateLimit(context, URL_RATE_LIMIT, userId);

      const downloadUrl = signUrl(context, endpoints.downloadExport, { userId, deviceId });
      return { downloadUrl, estimatedBytes };
    },
  );

  registerEndpoint(server, endpoints.downloadExport, async (input) => {
    const userScope = verifySignedUrl(context, input);
    await consumeRateLimit(context, DOWNLOAD_RATE_LIMIT, userScope.userId);

    const entries = await listExportEntries(context, userScope);
    input.reply.headers({ 'content-type': EXPORT_MIME_TYPE, 'content-disposition': 'attachment' });
    // With request logging off, Fastify does not log a stream that fails after its first byte.
    return createZipStream(entries, context.clock.getTime()).on('error', (error) =>
      context.logger.error({ err: error, userId: userScope.userId }, 'Export failed'),
    );
  });
}
