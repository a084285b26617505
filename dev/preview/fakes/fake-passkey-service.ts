import type { PasskeyService } from '@care/mobile/src/services/passkey-service.ts';

export class FakePasskeyService implements PasskeyService {}
