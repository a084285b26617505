import { accountEndpoints } from '../account/endpoints.ts';
import { assistantEndpoints } from '../assistant/endpoints.ts';
import { auditEndpoints } from '../audit/endpoints.ts';
import { authEndpoints } from '../auth/endpoints.ts';
import { briefEndpoints } from '../briefs/endpoints.ts';
import { childEndpoints } from '../children/endpoints.ts';
import { deletionEndpoints } from '../deletion/endpoints.ts';
import { documentEndpoints } from '../documents/endpoints.ts';
import { emergencyEndpoints } from '../emergency/endpoints.ts';
import { exportEndpoints } from '../export/endpoints.ts';
import { healthEndpoints } from '../health/endpoints.ts';
import { interactionEndpoints } from '../interactions/endpoints.ts';
import { legalEndpoints } from '../legal/endpoints.ts';
import { membershipEndpoints } from '../memberships/endpoints.ts';
import { notificationEndpoints } from '../notifications/endpoints.ts';
import { passkeyEndpoints } from '../passkeys/endpoints.ts';
import { planEndpoints } from '../plans/endpoints.ts';
import { reminderEndpoints } from '../reminders/endpoints.ts';
import { syncEndpoints } from '../sync/endpoints.ts';

/** The endpoint table. The server registers each entry, and the app's client is typed by it. */
export const endpoints = {
  ...accountEndpoints,
  ...assistantEndpoints,
  ...auditEndpoints,
  ...authEndpoints,
  ...briefEndpoints,
  ...childEndpoints,
  ...deletionEndpoints,
  ...documentEndpoints,
  ...emergencyEndpoints,
  ...exportEndpoints,
  ...healthEndpoints,
  ...interactionEndpoints,
  ...legalEndpoints,
  ...membershipEndpoints,
  ...notificationEndpoints,
  ...passkeyEndpoints,
  ...planEndpoints,
  ...reminderEndpoints,
  ...syncEndpoints,
};
