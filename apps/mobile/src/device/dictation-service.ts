import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { DictationService } from '../services/dictation-service.ts';

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MINIMUM_ANDROID_API_LEVEL = 33;
const NORMAL_END_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

function recognizeSpeech(
  onTranscript: (transcript: string) => void,
): Promise<'finished' | 'failed'> {
  return new Promise((resolve) => {
    let finalTranscript = '';
    let hasFailed = false;

    const subscriptions = [
      // Each result covers only the speech since the last final result.
      recognizer.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        const transcript = `${finalTranscript} ${segment}`.trim();
        if (isFinal) finalTranscript = transcript;
        onTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error }) => {
        hasFailed = !NORMAL_END_ERROR_CODES.includes(error);
      }),
      // "end" is the last event, also after an error.
      recognizer.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        resolve(hasFailed ? 'failed' : 'finished');
      }),
    ];

    recognizer.start({
      // iOS reports on-device support for the device's locale, and sends any other to its servers.
      lang: getLocales()[0].languageTag,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  });
}

export function createDictationService(): DictationService {
  return {
    isAvailable: () =>
      (Platform.OS !== 'android' || Platform.Version >= MINIMUM_ANDROID_API_LEVEL) &&
      recognizer.supportsOnDeviceRecognition(),
    // On-device recognition does not need iOS's speech recognition permission.
    hasPermission: async () => (await recognizer.getMicrophonePermissionsAsync()).granted,
    requestPermission: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,
    recognizeSpeech,
    stopRecognition: () => recognizer.stop(),
  };
}
