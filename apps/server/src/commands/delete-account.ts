// Deletes an account as its user would in the app. A server process then runs the erasure.
import { normalizeEmail } from '@care/domain/auth/email';

import { connectDatabase } from './connect-database.ts';
import { exitOnStartUpError, StartUpError } from '../configuration/start-up-error.ts';
import { setTransactionUser } from '../database/transaction.ts';
import { deleteAccount } from '../features/deletion/delete-account.ts';

async function deleteAccountByEmail(email: string | undefined): Promise<void> {
  if (!email) throw new StartUpError('Usage: npm run delete-account -- <email>');
  await using database = await connectDatabase();

  const { id: userId } = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', normalizeEmail(email))
    .executeTakeFirstOrThrow(() => new StartUpError(`No account has email=${email}`));
  await database.transaction().execute(async (transaction) => {
    await setTransactionUser(transaction, userId);
    await deleteAccount(transaction, userId);
  });
  console.log(`Deleted userId=${userId}`);
}

await deleteAccountByEmail(process.argv[2]).catch(exitOnStartUpError);
