export interface PrintService {}
