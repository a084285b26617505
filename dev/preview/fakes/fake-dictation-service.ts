import type { DictationService } from '@care/mobile/src/services/dictation-service.ts';

export class FakeDictationService implements DictationService {}
