import { existsSync, globSync, readFileSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { APP_DIRECTORY, createTemporaryDirectory, ROOT_DIRECTORY, runExpo } from './run-expo.ts';
import packageManifest from '../../package.json' with { type: 'json' };

const workspaceDirectory = await createTemporaryDirectory();
const projectDirectory = join(workspaceDirectory, 'apps/mobile');

// Prebuild would overwrite a developer's ios/ and android/, so it runs in a copy of the project.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    await cp(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(join(ROOT_DIRECTORY, 'node_modules'), join(workspaceDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});

function readOutput(pattern) {
  return readFileSync(globSync(join(projectDirectory, pattern))[0], 'utf8');
}

/** Returns the XML without the white space between elements. */
function readXmlOutput(pattern) {
  return readOutput(pattern).replaceAll(/>\s+</g, '><');
}

const readInfoPlist = () => readXmlOutput('ios/*/Info.plist');
const readAndroidManifest = () => readXmlOutput('android/app/src/main/AndroidManifest.xml');

/** Gradle merges these into the app's manifest. */
function readLibraryManifests() {
  return Object.keys(packageManifest.dependencies)
    .map((name) =>
      join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

function listAndroidPermissions() {
  const manifests = [readAndroidManifest(), ...readLibraryManifests()];
  const elements = manifests.join('').match(/<uses-permission[^>]+>/g);
  const getName = (element) => /android:name="[\w.]*\.(\w+)"/.exec(element)[1];
  const removals = elements.filter((element) => element.includes('tools:node="remove"'));
  return [...new Set(elements.map(getName)).difference(new Set(removals.map(getName)))].sort();
}

test.each(['app.config.ts', 'package.json'])('leaves %s unchanged', (fileName) => {
  expect(readOutput(fileName)).toBe(readFileSync(join(APP_DIRECTORY, fileName), 'utf8'));
});

test('iOS declares only the permissions that the app uses, each with its purpose', () => {
  const matches = readInfoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g);

  expect(Object.fromEntries(matches.map(([, name, text]) => [name, text]))).toEqual({
    Calendars: expect.stringContaining('appointments'),
    CalendarsFullAccess: expect.stringContaining('appointments'),
    Camera: expect.stringContaining('photograph a document'),
    FaceID: expect.stringContaining('app lock'),
    Microphone: expect.stringContaining('dictate'),
    PhotoLibrary: expect.stringContaining('vault'),
    SpeechRecognition: expect.stringContaining('on this phone'),
  });
});

test('Android declares only the permissions that the app uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('iOS is entitled to push, passkeys and time-sensitive notifications only', () => {
  const [, entitlements] = /<dict>(.*)<\/dict>/.exec(readXmlOutput('ios/*/*.entitlements'));

  expect(entitlements.split(/(?=<key>)/)).toEqual([
    '<key>aps-environment</key><string>production</string>',
    '<key>com.apple.developer.associated-domains</key><array><string>webcredentials:care.example.com</string></array>',
    '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
  ]);
});

test('iOS may run the background sync task', () => {
  expect(readInfoPlist()).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
});

test('neither platform allows HTTP', () => {
  expect(readInfoPlist()).toContain(
    '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
  );
  expect(readAndroidManifest()).not.toContain('usesCleartextTraffic');
});

test('Android excludes the app from backups', () => {
  expect(readAndroidManifest()).toContain('android:allowBackup="false"');
});

test("Android's app switcher keeps no image of the app", () => {
  expect(readOutput('android/app/src/main/java/**/MainActivity.kt')).toMatch(
    /super\.onCreate\([^}]+setRecentsScreenshotEnabled\(false\)\s+else .+FLAG_SECURE/,
  );
});

test("Sentry's Android SDK sends no ANR reports", () => {
  expect(readAndroidManifest()).toContain('"io.sentry.anr.enable" android:value="false"');
});

test('both platforms build SQLite with SQLCipher', () => {
  expect(readOutput('ios/Podfile.properties.json')).toContain('"expo.sqlite.useSQLCipher": "true"');
  expect(readOutput('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
});
