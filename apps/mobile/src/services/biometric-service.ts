export interface BiometricService {}
