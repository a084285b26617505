export interface DictationService {}
