// The entry point of the process that forkServer starts.
import { flushCompileCache } from 'node:module';

import { createDevDependencies } from '@care/dev-server/dependencies';
import { FakeClock } from '@care/dev-server/fake-clock';
import { FakeInteractionChecker } from '@care/dev-server/fake-interaction-checker';
import { KILOBYTE } from '@care/domain/bytes/units';

import { startJobRunners } from '../src/jobs/job-runners.ts';
import { createServer } from '../src/server.ts';

const gatesByServiceName = new Map();

/** Resolves at once, unless the service hangs. */
async function waitForService(serviceName) {
  const gate = gatesByServiceName.get(serviceName);
  if (!gate) return;
  process.send({ eventName: 'hungCall' });
  await gate.promise;
}

function addGate(serviceName, target, methodName) {
  const callMethod = target[methodName].bind(target);
  target[methodName] = async (...args) => {
    await waitForService(serviceName);
    return callMethod(...args);
  };
}

const dependencies = {
  ...createDevDependencies({
    ...JSON.parse(process.argv[2]),
    regionRanges: { canadianRanges: [], hostingRanges: [] },
  }),
  clock: new FakeClock(),
  interactionChecker: new FakeInteractionChecker(),
  loggerOptions: { level: process.env.TEST_LOG ? 'warn' : 'silent' },
  pushSender: {
    async sendNotification(message) {
      await waitForService(message.platform === 'ios' ? 'apns' : 'fcm');
      process.send({ eventName: 'pushMessage', value: message });
      return 'sent';
    },
  },
};
addGate('smtp', dependencies, 'sendMail');
addGate('ai', dependencies.aiClient, 'generateOutput');
addGate('billing', dependencies.billingProvider, 'getSubscription');
addGate('fileDeletion', dependencies.fileStore, 'deleteChildDirectory');

const { httpServer, jobs, jobRunnerOptions } = await createServer(dependencies);

const commands = {
  // Cron would make a test depend on the time of day, so the test queues those jobs itself.
  startJobRunners() {
    startJobRunners(jobs, { ...jobRunnerOptions, parsedCronItems: [] });
  },
  runJob: (jobName) => jobRunnerOptions.taskList[jobName](),
  setTime: (time) => dependencies.clock.setTime(time),
  /** Calls of the service wait, without a timeout, until `resumeService`. */
  hangService(serviceName) {
    gatesByServiceName.set(serviceName, Promise.withResolvers());
  },
  resumeService(serviceName) {
    gatesByServiceName.get(serviceName).resolve();
    gatesByServiceName.delete(serviceName);
  },
  measureMemory() {
    // V8 frees array buffers concurrently; the second collection waits for that to end.
    globalThis.gc();
    globalThis.gc();
    const { heapUsed, external } = process.memoryUsage();
    const peakResidentBytes = process.resourceUsage().maxRSS * KILOBYTE;
    return { liveBytes: heapUsed + external, peakResidentBytes };
  },
};

process.on('message', async ({ commandId, commandName, argument }) => {
  process.send({ eventName: commandId, value: await commands[commandName](argument) });
});
process.once('disconnect', () => process.exit());
// Node otherwise writes the cache at exit, which SIGKILL prevents.
flushCompileCache();
const url = await httpServer.listen({ host: '127.0.0.1', port: 0 });
process.send({ eventName: 'listening', value: url });
