const { createProjects } = require('./test/jest-projects.js');

module.exports = {
  globalSetup: './test/global-setup.js',
  globalTeardown: './test/global-teardown.js',
  // The first test of a run also compiles the app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: createProjects({
    testPathIgnorePatterns: ['/node_modules/', '/src/device/', '/test/bundle/', '/test/faults/'],
    setupFilesAfterEnv: ['./test/test-lifecycle.js'],
  }),
};
