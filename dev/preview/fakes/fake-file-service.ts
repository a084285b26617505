import type { FileService } from '@care/mobile/src/services/file-service.ts';

export class FakeFileService implements FileService {}
