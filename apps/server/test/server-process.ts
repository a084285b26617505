// Forked by the app's tests. It hosts one test server for each Jest worker, and evaluates
// `{workerId, path, args}` requests against it: `path` names a method or a property.
import fastify from 'fastify';

import {
  clearDatabase,
  createTemplateDatabase,
  dropTestDatabases,
  ensureTestDatabase,
} from './databases.ts';
import { startTestServer } from './test-server.ts';

const serversByWorkerId = new Map();
const controlServer = fastify({ bodyLimit: 2 ** 28, forceCloseConnections: true });

controlServer.post('/start', async ({ body: { workerId } }) => {
  await serversByWorkerId.get(workerId)?.close();
  const server = await startTestServer(await ensureTestDatabase(workerId));
  await clearDatabase(server.pool);
  serversByWorkerId.set(workerId, server);
  return { result: server.url };
});

controlServer.post('/evaluate', async ({ body: { workerId, path, args } }) => {
  const names = path.split('.');
  const memberName = names.pop();
  const target = names.reduce((object, name) => object[name], serversByWorkerId.get(workerId));
  const isMethod = typeof target[memberName] === 'function';
  return { result: await (isMethod ? target[memberName](...args) : target[memberName]) };
});

process.once('disconnect', async () => {
  await controlServer.close();
  await Promise.all([...serversByWorkerId.values()].map((server) => server.close()));
  await dropTestDatabases();
  process.exit();
});

await createTemplateDatabase();
process.send(await controlServer.listen({ host: '127.0.0.1', port: 0 }));
