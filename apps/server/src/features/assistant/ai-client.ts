export interface AiClient {}
