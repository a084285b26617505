export interface FileService {}
