import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '../../services/services.ts';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';

const UNAVAILABLE_MESSAGE =
  "Dictation isn't working on this phone. Try the microphone on your keyboard.";

interface Dictation {
  isListening: boolean;
  startDictation: () => void;
  stopDictation: () => void;
  /** The caller renders it. */
  permissionSheet: ReactElement | false;
}

/** Appends speech to `text`. The user reads it before sending. */
export function useDictation(text: string, onChangeText: (text: string) => void): Dictation {
  const { dictation, linkOpener } = useServices();
  const [isExplainingPermission, setIsExplainingPermission] = useState(false);
  const settingsAction = useAction(() => linkOpener.openSettings());

  const listenAction = useAction(async () => {
    const outcome = await dictation.recognizeSpeech((transcript) =>
      onChangeText(`${text.trimEnd()} ${transcript}`.trimStart()),
    );
    if (outcome === 'failed') showToast(UNAVAILABLE_MESSAGE);
  });
  const isListening = listenAction.isRunning;

  const startAction = useAction(async () => {
    if (!dictation.isAvailable()) showToast(UNAVAILABLE_MESSAGE);
    else if (await dictation.hasPermission()) listenAction.run();
    else setIsExplainingPermission(true);
  });

  async function requestPermission(): Promise<void> {
    const isGranted = await dictation.requestPermission();
    setIsExplainingPermission(false);
    if (isGranted) listenAction.run();
    else
      showToast('The microphone is off for this app.', {
        label: 'Settings',
        onPress: settingsAction.run,
      });
  }

  // Turns the microphone off when the user leaves the screen.
  useFocusEffect(
    useCallback(
      () => (isListening ? () => dictation.stopRecognition() : undefined),
      [dictation, isListening],
    ),
  );

  return {
    isListening,
    startDictation: startAction.run,
    stopDictation: () => dictation.stopRecognition(),
    permissionSheet: isExplainingPermission && (
      <ConfirmSheet
        title="Speak instead of typing"
        message="Your phone will ask to use the microphone. Speech becomes text on this phone, and no recording is kept or sent."
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={requestPermission}
        onDismiss={() => setIsExplainingPermission(false)}
      />
    ),
  };
}
