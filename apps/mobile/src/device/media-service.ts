import type { MediaService } from '../services/media-service.ts';

export function createMediaService(): MediaService {
  return {};
}
