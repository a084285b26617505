import type { ChangePublisher } from '../../sync/change-publisher.ts';

/** Notifies the users with access, and the invitee, who has none while pending or revoked. */
export async function publishMembershipChange(
  changePublisher: ChangePublisher,
  { childId, inviteeId }: { childId: string; inviteeId: string | null },
): Promise<void> {
  if (inviteeId) await changePublisher.publishUserChange(inviteeId);
  await changePublisher.publishChildChange(childId);
}
