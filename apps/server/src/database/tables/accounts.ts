import type { PushRegistration } from '@care/domain/notifications/push-registration';
import type { Plan } from '@care/domain/plans/plan';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string | null;
    birthDate: string;
    region: string;
    aiConsentAt: string | null;
    plan: Generated<Plan>;
    planExpiresAt: string | null;
    grantedPlan: Generated<Plan>;
    createdAt: string;
    deletedAt: string | null;
  };
  devices: {
    id: Generated<string>;
    userId: string;
    name: string | null;
    refreshTokenHash: string;
    previousRefreshTokenHash: string | null;
    pushToken: string | null;
    pushPlatform: PushRegistration['platform'] | null;
    localReminderIds: Generated<string[]>;
    createdAt: string;
    refreshedAt: string;
    expiresAt: string;
  };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: string };
  rateLimits: { key: string; points: number; expire: number | null };
}
