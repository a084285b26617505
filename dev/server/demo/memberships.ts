import { endpoints } from '@care/domain/api/endpoints';
import { getExpiresAt } from '@care/domain/memberships/membership';
import { presetRights } from '@care/domain/memberships/presets';
import { addMonths } from '@care/domain/time/dates';

import type { DemoFamily } from './demo-family.ts';
import { createAccount } from '../accounts.ts';
import { ApiUser, requireSuccess } from '../api-user.ts';

/** Adds Priya, a therapist with an end date, and a pending invitation for a caregiver. */
export async function seedMemberships({ context, owner, child, today }: DemoFamily): Promise<void> {
  const params = { childId: child.id };
  const therapist = new ApiUser(
    owner.serverUrl,
    await createAccount(context, { email: 'priya@example.com', displayName: 'Priya (OT)' }),
  );

  const { id: membershipId } = requireSuccess(
    await owner.sendRequest(endpoints.createMembership, {
      params,
      body: {
        inviteEmail: therapist.email,
        rights: presetRights.therapist,
        expiresAt: getExpiresAt(addMonths(today, 6), child.timeZone),
      },
    }),
  );
  requireSuccess(
    await therapist.sendRequest(endpoints.acceptInvitation, { params: { membershipId } }),
  );

  requireSuccess(
    await owner.sendRequest(endpoints.createMembership, {
      params,
      body: { inviteEmail: 'jordan@example.com', rights: presetRights.caregiver },
    }),
  );
}
