import type { MediaService } from '@care/mobile/src/services/media-service.ts';

export class FakeMediaService implements MediaService {}
