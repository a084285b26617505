// Preloaded into a process under test. It exits with code 99, before connecting, if the process
// opens a TCP connection to anything but the servers that ALLOWED_URLS lists.
import { Socket } from 'node:net';

const DEFAULT_POSTGRESQL_PORT = 5432;

const allowedAddresses = JSON.parse(process.env.ALLOWED_URLS).map((url) => {
  const { hostname, port } = new URL(url);
  return `${hostname}:${port || DEFAULT_POSTGRESQL_PORT}`;
});
const { connect } = Socket.prototype;

Socket.prototype.connect = function (...args) {
  const [portOrOptions, hostArgument] = args.flat();
  const { host = hostArgument, port = portOrOptions } = portOrOptions;
  if (!allowedAddresses.includes(`${host}:${port}`)) {
    console.error(`Unexpected connection to host=${host} port=${port}`);
    process.exit(99);
  }
  return connect.apply(this, args);
};
