import type { DictationService } from '../services/dictation-service.ts';

export function createDictationService(): DictationService {
  return {};
}
