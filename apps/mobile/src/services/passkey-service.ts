export interface PasskeyService {}
