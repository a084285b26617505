import { eraseAccountJob } from './jobs.ts';
import { notifyMembersOfDeletion } from './notify-members.ts';
import { markAccountDeleted } from './queries.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { listOwnedChildIds } from '../children/queries.ts';

/** `userId` is the user of `transaction`. Returns the users whose sync manifest changes. */
export async function deleteAccount(transaction: Transaction, userId: string): Promise<string[]> {
  await notifyMembersOfDeletion(transaction, await listOwnedChildIds(transaction, userId));
  await enqueueJob(transaction, eraseAccountJob, { userId });
  return markAccountDeleted(transaction);
}
