import { expect } from 'vitest';

import { startProxy } from './proxy.ts';
import { forkServer } from '../forked-server.ts';

const SERVER_INDEXES = [0, 1];

/** Two server processes that serve requests and run jobs, as in production. */
class Cluster {
  #testServer;
  servers = [];
  /** `urls[index]` reaches `servers[index]` or, once that is killed, the other server. */
  urls = [];

  get runningServers() {
    return this.servers.filter(({ isKilled }) => !isKilled);
  }

  get pushMessages() {
    return this.servers.flatMap(({ pushMessages }) => pushMessages);
  }

  get hungCallCount() {
    return this.servers.reduce((sum, { hungCallCount }) => sum + hungCallCount, 0);
  }

  async startProxies() {
    const getTargetUrl = (server) => (server.isKilled ? this.runningServers[0] : server)?.url;
    this.urls = await Promise.all(
      SERVER_INDEXES.map((index) => startProxy(() => getTargetUrl(this.servers[index]))),
    );
  }

  /** The servers share the database, the files and the time of `testServer`. */
  async startServers(testServer) {
    this.#testServer = testServer;
    const startServer = async () => {
      const server = await forkServer(testServer);
      await server.runCommand('setTime', testServer.clock.getTime());
      await server.runCommand('startJobRunners');
      return server;
    };
    this.servers = await Promise.all(SERVER_INDEXES.map(startServer));
  }

  async killServers() {
    await Promise.all(this.servers.map((server) => server.killProcess()));
  }

  /** Runs the command in each server that the test has not killed. */
  async runCommand(commandName, argument) {
    await Promise.all(
      this.runningServers.map((server) => server.runCommand(commandName, argument)),
    );
  }

  /** Queues a job as cron would. Either server can run it. */
  async enqueueJob(jobName) {
    const statement = 'select graphile_worker.add_job($1, max_attempts => 1)';
    await this.#testServer.executeSql(statement, [jobName]);
  }

  async advanceTime(durationMs) {
    this.#testServer.clock.advanceTime(durationMs);
    await this.runCommand('setTime', this.#testServer.clock.getTime());
  }

  /** Runs `startWork`, and kills the server in which that work calls the service. */
  async killServerDuringCall(serviceName, startWork) {
    await this.runCommand('hangService', serviceName);
    await startWork();
    await expect.poll(() => this.hungCallCount).toBeGreaterThan(0);
    await this.servers.find(({ hungCallCount }) => hungCallCount > 0).killProcess();
    await this.runCommand('resumeService', serviceName);
  }
}

export async function startCluster(testServer) {
  const cluster = new Cluster();
  await cluster.startServers(testServer);
  await cluster.startProxies();
  return cluster;
}
