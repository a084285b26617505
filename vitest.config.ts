import { defineConfig } from 'vitest/config';

const globalSetup = 'apps/server/test/global-setup.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps,dev}/server/**/*.test.ts'],
          exclude: ['**/*.adapter.test.ts', '**/test/faults/**', '**/node_modules/**'],
          globalSetup,
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['apps/*/test/faults/*.test.ts'],
          globalSetup,
          isolate: false,
          testTimeout: 300_000,
          expect: { poll: { timeout: 120_000 } },
          // One test can use over half of PostgreSQL's default 100 connections.
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: 'adapter', include: ['apps/server/**/*.adapter.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'bundle',
          include: ['apps/mobile/test/bundle/*.test.ts'],
          hookTimeout: 1_200_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'preview',
          include: ['dev/preview/test/*.test.ts'],
          globalSetup: [globalSetup, 'dev/preview/test/global-setup.ts'],
          testTimeout: 300_000,
          hookTimeout: 900_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
