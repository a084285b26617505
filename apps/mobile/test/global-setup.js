const { fork } = require('node:child_process');

module.exports = async () => {
  const serverProcess = fork(require.resolve('@care/server/test/server-process'));
  globalThis.serverProcess = serverProcess;
  process.env.TEST_CONTROL_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited: exitCode=${exitCode}`)),
    );
  });
};
