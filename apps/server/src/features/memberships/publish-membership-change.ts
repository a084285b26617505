import type { ChangePublisher } from '../../sync/change-publisher.ts';

/** Notifies the child's circle, and the invitee, who is outside it while pending or revoked. */
export async function publishMembershipChange(
  changePublisher: ChangePublisher,
  { childId, inviteeId }: { childId: string; inviteeId: string | null },
): Promise<void> {
  if (inviteeId) await changePublisher.publishUserChange(inviteeId);
  await changePublisher.publishChildChange(childId);
}
