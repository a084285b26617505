import type { Feature } from './context.ts';
import { accountFeature } from './features/account/feature.ts';
import { assistantFeature } from './features/assistant/feature.ts';
import { auditFeature } from './features/audit/feature.ts';
import { authFeature } from './features/auth/feature.ts';
import { briefsFeature } from './features/briefs/feature.ts';
import { childrenFeature } from './features/children/feature.ts';
import { deletionFeature } from './features/deletion/feature.ts';
import { documentsFeature } from './features/documents/feature.ts';
import { emergencyFeature } from './features/emergency/feature.ts';
import { exportFeature } from './features/export/feature.ts';
import { healthFeature } from './features/health/feature.ts';
import { interactionsFeature } from './features/interactions/feature.ts';
import { legalFeature } from './features/legal/feature.ts';
import { medicationsFeature } from './features/medications/feature.ts';
import { membershipsFeature } from './features/memberships/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { passkeysFeature } from './features/passkeys/feature.ts';
import { plansFeature } from './features/plans/feature.ts';
import { remindersFeature } from './features/reminders/feature.ts';

export const features: Feature[] = [
  accountFeature,
  assistantFeature,
  auditFeature,
  authFeature,
  briefsFeature,
  childrenFeature,
  deletionFeature,
  documentsFeature,
  emergencyFeature,
  exportFeature,
  healthFeature,
  interactionsFeature,
  legalFeature,
  medicationsFeature,
  membershipsFeature,
  notificationsFeature,
  passkeysFeature,
  plansFeature,
  remindersFeature,
];
