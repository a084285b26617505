// The entry point of the process that forkServer starts.
import { createDevDependencies } from '@care/dev-server/dependencies';
import { FakeInteractionChecker } from '@care/dev-server/fake-interaction-checker';
import { startMailInbox } from '@care/dev-server/mail-inbox';

import { createServer } from '../src/server.ts';

const [databaseUrl, fileDirectory] = process.argv.slice(2);
const { smtpUrl } = await startMailInbox();
const regionRanges = { canadianRanges: [], hostingRanges: [] };
const { httpServer } = await createServer({
  ...createDevDependencies({ databaseUrl, smtpUrl, fileDirectory, regionRanges }),
  interactionChecker: new FakeInteractionChecker(),
});

process.on('message', () => {
  // V8 frees array buffers concurrently; the second collection waits for that to end.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  const peakResidentBytes = process.resourceUsage().maxRSS * 1024;
  process.send({ liveBytes: heapUsed + external, peakResidentBytes });
});
process.once('disconnect', () => process.exit());
process.send(await httpServer.listen({ host: '127.0.0.1', port: 0 }));
