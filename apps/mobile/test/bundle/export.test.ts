import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './run-expo.ts';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAXIMUM_BYTECODE_BYTES = 10_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /\/(dev|test)\/|\.test\.|fake/i;
const DEVELOPMENT_PACKAGE_PATTERN = /node_modules\/(expo-dev-|react-native-web\/)/;

const outputDirectory = await createTemporaryDirectory();

beforeAll(async () => {
  // Like a release build, --source-maps moves the debug information out of the bytecode.
  await runExpo(APP_DIRECTORY, [
    'export',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
  ]);
});

async function readJsonOutput(path) {
  return JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let bytecode;
  let sourcePaths;

  beforeAll(async () => {
    const bundlePath = (await readJsonOutput('metadata.json')).fileMetadata[platform].bundle;
    bytecode = await readFile(join(outputDirectory, bundlePath));
    sourcePaths = (await readJsonOutput(`${bundlePath}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test('is at most 10 MB', () => {
    console.log(`platform=${platform} sizeBytes=${bytecode.length}`);

    expect(bytecode.length).toBeLessThanOrEqual(MAXIMUM_BYTECODE_BYTES);
  });

  test('contains the routes and the real device services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/apps/mobile/src/app/_layout.tsx',
        '/apps/mobile/src/device/device-services.ts',
      ]),
    );
  });

  test('contains no fake, test or dev entry point', () => {
    const projectPaths = sourcePaths.filter((path) => /^\/(apps|packages|dev)\//.test(path));

    expect(projectPaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))).toEqual([]);
  });

  // The root package.json pins the app's version. If npm hoists the server's, it nests seven copies.
  test('contains one copy of @sentry/core', () => {
    const packagePaths = sourcePaths.flatMap((path) => path.match(/.*@sentry\/core\//) ?? []);

    expect(new Set(packagePaths).size).toBe(1);
  });

  test('contains no development package', () => {
    expect(sourcePaths.filter((path) => DEVELOPMENT_PACKAGE_PATTERN.test(path))).toEqual([]);
  });
});
