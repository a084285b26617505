import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withInfoPlist,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Expo resolves it from the project root, which is apps/mobile or dev/mobile. */
const ASSET_DIRECTORY = '../../apps/mobile/assets';
// The theme cannot be imported here, because it loads React Native.
const PRIMARY_COLOR = '#1F6F6B';
const LIGHT_BACKGROUND_COLOR = '#FAF8F5';
const DARK_BACKGROUND_COLOR = '#141A1A';
/** Android 10. On older versions, the camera also requires WRITE_EXTERNAL_STORAGE. */
const MINIMUM_ANDROID_SDK_VERSION = 29;

const purposeTexts = {
  calendar: 'Adds the appointments you choose to your calendar and keeps them up to date.',
  camera: 'The camera lets you photograph a document or take your child’s profile picture.',
  faceId: 'Face ID unlocks the app when you have turned on the app lock.',
  microphone: 'The microphone lets you dictate a message to the assistant.',
  photos: 'The photos you choose are added to your child’s vault or profile.',
  speechRecognition: 'Your speech is turned into text on this phone.',
};

const environment: Record<string, string | undefined> = process.env;
const bundleId = environment.APP_BUNDLE_ID ?? 'ca.childcarecompanion.app';
const apiUrl = environment.EXPO_PUBLIC_API_URL;

/** What the release build and the development build share. */
export const baseConfig: ExpoConfig = {
  name: 'Child Care Companion',
  slug: 'child-care-companion',
  scheme: 'childcarecompanion',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: bundleId,
    // The server's host is the passkeys' relying party.
    associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // Replaces the template's exception for HTTP on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: bundleId,
    // Shared preferences hold the text of scheduled notifications.
    allowBackup: false,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and libraries declare these. The system's pickers need no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      '@sentry/react-native/expo',
      { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT },
    ],
    'expo-background-task',
    ['expo-build-properties', { android: { minSdkVersion: MINIMUM_ANDROID_SDK_VERSION } }],
    ['expo-calendar', { calendarPermission: purposeTexts.calendar, remindersPermission: false }],
    'expo-iap',
    [
      'expo-image-picker',
      {
        cameraPermission: purposeTexts.camera,
        photosPermission: purposeTexts.photos,
        // `false` would also remove the permission from dictation.
        microphonePermission: purposeTexts.microphone,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: purposeTexts.faceId }],
    [
      'expo-notifications',
      {
        icon: `${ASSET_DIRECTORY}/notification-icon.png`,
        color: PRIMARY_COLOR,
        defaultChannel: 'updates',
        mode: 'production',
      },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: purposeTexts.faceId }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: purposeTexts.microphone,
        speechRecognitionPermission: purposeTexts.speechRecognition,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
};

/**
 * Android takes that image before the app lock can cover the screen. Before Android 13, only
 * FLAG_SECURE prevents it, which also blocks screenshots.
 */
const withoutAppSwitcherImage: ConfigPlugin = (expoConfig) =>
  withMainActivity(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: [
        '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
        '    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)',
      ].join('\n'),
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'app-switcher-image',
      comment: '//',
    }).contents;
    return config;
  });

/** These bypass `beforeSend`, and no JavaScript option turns them off on Android 11 and later. */
const withoutSentryAnrReports: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(config.modResults);
    addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return config;
  });

/** Expo runs the plugin of dev/mobile's expo-dev-client, which this project does not link. */
const withoutDevClientPermissions: ConfigPlugin = (expoConfig) =>
  withInfoPlist(expoConfig, (config) => {
    delete config.modResults.NSBonjourServices;
    delete config.modResults.NSLocalNetworkUsageDescription;
    return config;
  });

export default withoutAppSwitcherImage(
  withoutSentryAnrReports(withoutDevClientPermissions({ ...baseConfig })),
);
