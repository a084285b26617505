const { createProjects } = require('./test/jest-projects.js');

module.exports = {
  testTimeout: 120_000,
  projects: createProjects({ testMatch: ['<rootDir>/src/device/**/*.test.{ts,tsx}'] }),
};
