// Forked by a test. On its first message it runs the sendReminders job once, and reports each token
// to the parent. With `isGatewayHanging`, no gateway call ever returns.
import { once } from 'node:events';

import { startTestServer } from './test-server.ts';

const { databaseUrl, now, isGatewayHanging } = JSON.parse(process.argv[2]);

const server = await startTestServer(databaseUrl, {
  clock: { getTime: () => new Date(now) },
  pushSender: {
    sendNotification: ({ pushToken }) =>
      new Promise((resolve) => {
        process.send({ pushToken }, () => {
          if (!isGatewayHanging) resolve('sent');
        });
      }),
  },
});

process.send('ready');
await once(process, 'message');
await server.runJob('sendReminders');
await server.close();
process.disconnect();
