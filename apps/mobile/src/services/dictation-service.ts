/** Speech recognition that runs on the device, so that no audio leaves it. */
export interface DictationService {
  isAvailable(): boolean;
  hasPermission(): Promise<boolean>;
  /** Returns whether the microphone permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Calls `onTranscript` with the whole text so far, until `stopRecognition` or an error. */
  recognizeSpeech(onTranscript: (transcript: string) => void): Promise<'finished' | 'failed'>;
  stopRecognition(): void;
}
