import type { FileService } from '../services/file-service.ts';

export function createFileService(): FileService {
  return {};
}
