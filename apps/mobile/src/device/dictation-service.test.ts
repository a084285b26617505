import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDictationService } from './dictation-service.ts';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'fr-CA' }] }));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  const addListener = (eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener,
      start: jest.fn(),
      stop: () => emitter.emit('end'),
      supportsOnDeviceRecognition: jest.fn(),
      requestMicrophonePermissionsAsync: async () => ({ granted: false }),
    },
  };
});

const dictation = createDictationService();

/** Emits `events` during one recognition, then stops it. */
async function runRecognition(events = []) {
  const transcripts = [];
  const outcome = dictation.recognizeSpeech((transcript) => transcripts.push(transcript));
  for (const [eventName, event] of events) recognizer.emitter.emit(eventName, event);
  dictation.stopRecognition();
  return { transcripts, outcome: await outcome };
}

function buildResultEvent(transcript, isFinal) {
  return ['result', { isFinal, results: [{ transcript }] }];
}

afterEach(() => jest.restoreAllMocks());

test("requires on-device recognition, in the device's locale", async () => {
  await runRecognition();

  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'fr-CA' }),
  );
});

test('replaces an interim result, and appends to a final one', async () => {
  const { transcripts } = await runRecognition([
    buildResultEvent('slipped', false),
    buildResultEvent('Slept badly.', true),
    buildResultEvent(' Up at 3.', true),
  ]);

  expect(transcripts).toEqual(['slipped', 'Slept badly.', 'Slept badly. Up at 3.']);
});

test('an empty final result does not erase the interim text', async () => {
  const { transcripts } = await runRecognition([
    buildResultEvent('Slept', false),
    buildResultEvent('', true),
  ]);

  expect(transcripts).toEqual(['Slept']);
});

test.each([
  ['no-speech', 'finished'],
  ['language-not-supported', 'failed'],
])('the error %s ends as %s', async (error, expectedOutcome) => {
  expect((await runRecognition([['error', { error }]])).outcome).toBe(expectedOutcome);
});

test('removes its listeners at the end', async () => {
  await runRecognition();

  expect(recognizer.emitter.eventNames()).toEqual([]);
});

test('reports a refused microphone permission', async () => {
  expect(await dictation.requestPermission()).toBe(false);
});

test.each([
  ['ios', '18.0', true, true],
  ['ios', '18.0', false, false],
  ['android', 33, true, true],
  ['android', 32, true, false],
])(
  'on %s %s with on-device support %s, isAvailable is %s',
  (system, version, isSupported, expected) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    recognizer.supportsOnDeviceRecognition.mockReturnValue(isSupported);

    expect(dictation.isAvailable()).toBe(expected);
  },
);
