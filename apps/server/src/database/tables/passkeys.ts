import type { Generated } from 'kysely';

export interface PasskeyTables {
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    signatureCount: number;
    deviceName: string | null;
    createdAt: string;
    lastUsedAt: string | null;
  };
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: string };
}
