import type { DictationService } from '@care/mobile/src/services/dictation-service.ts';

export class FakeDictationService implements DictationService {
  transcript = 'Slept well, cheerful at breakfast';
  isSupported = true;
  /** The user's answer to the permission prompt. */
  grantsPermission = true;

  #hasPermission = false;
  #finishRecognition = (): void => {};

  isAvailable(): boolean {
    return this.isSupported;
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.#hasPermission);
  }

  requestPermission(): Promise<boolean> {
    this.#hasPermission = this.grantsPermission;
    return this.hasPermission();
  }

  recognizeSpeech(onTranscript: (transcript: string) => void): Promise<'finished'> {
    onTranscript(this.transcript);
    return new Promise((resolve) => {
      this.#finishRecognition = () => resolve('finished');
    });
  }

  stopRecognition(): void {
    this.#finishRecognition();
  }
}
