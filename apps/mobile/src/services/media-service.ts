export interface MediaService {}
