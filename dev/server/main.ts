import { join } from 'node:path';

import { migrateDatabase } from '@care/server/database/migrate';
import { AnthropicAiClient } from '@care/server/features/assistant/anthropic-ai-client';
import { loadInteractionChecker } from '@care/server/features/interactions/table-interaction-checker';
import { startJobRunners } from '@care/server/jobs/job-runners';
import { loadRegionRanges } from '@care/server/region/load-region-ranges';
import { createServer } from '@care/server/server';
import cors from '@fastify/cors';

import { getDatabaseUrl, requireDatabase } from './database-url.ts';
import { DEMO_SIGN_IN_INSTRUCTIONS, seedDemoData } from './demo/seed-demo-data.ts';
import { createDevDependencies } from './dependencies.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { startMailInbox } from './mail-inbox.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const {
  PORT = '3000',
  HOST = '127.0.0.1',
  AI_API_KEY,
  FILE_DIRECTORY = join(import.meta.dirname, 'files'),
} = process.env;

const databaseUrl = getDatabaseUrl();
await requireDatabase(databaseUrl);
await migrateDatabase(databaseUrl);

const mailInbox = await startMailInbox(({ to, subject, text }) => {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
});
const dependencies = {
  ...createDevDependencies({
    databaseUrl,
    smtpUrl: mailInbox.smtpUrl,
    fileDirectory: FILE_DIRECTORY,
    regionRanges: await loadRegionRanges(),
  }),
  interactionChecker: await loadInteractionChecker(),
  ...(AI_API_KEY && { aiClient: new AnthropicAiClient({ apiKey: AI_API_KEY }) }),
};
await seedDemoData(dependencies);

const { httpServer, jobs, jobRunnerOptions } = await createServer(dependencies);
await httpServer.register(cors, {
  origin: PREVIEW_ORIGIN_PATTERN,
  methods: ['GET', 'POST', 'PUT', 'DELETE'],
});
registerDevRoutes(httpServer, mailInbox);
startJobRunners(jobs, jobRunnerOptions);
const serverUrl = await httpServer.listen({ host: HOST, port: Number(PORT) });

console.log(`The dev server is listening at ${serverUrl}\n\n${DEMO_SIGN_IN_INSTRUCTIONS}\n`);
