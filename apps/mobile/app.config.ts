import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'ca.childcarecompanion.app';

const config: ExpoConfig = {
  name: 'Child Care Companion',
  slug: 'child-care-companion',
  scheme: 'childcarecompanion',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  ios: { bundleIdentifier: BUNDLE_ID },
  android: { package: BUNDLE_ID, allowBackup: false },
  plugins: [
    'expo-router',
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'The microphone lets you dictate a message to the assistant.',
        speechRecognitionPermission: 'Your speech is turned into text on this phone.',
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
