import type { ServerJob } from '../../context.ts';

/** A passkey outlasts a remote sign-out, so the user must learn of one that somebody else added. */
export const sendPasskeyMailJob: ServerJob<{ passkeyId: string }> = {
  name: 'sendPasskeyMail',
  async run({ database, sendMail }, { passkeyId }) {
    const user = await database
      .selectFrom('passkeys')
      .innerJoin('users', 'users.id', 'passkeys.userId')
      .select('email')
      .where('passkeys.id', '=', passkeyId)
      .where('users.deletedAt', 'is', null)
      .executeTakeFirst();
    if (!user) return;

    await sendMail({
      to: user.email,
      subject: 'A passkey was added to your Child Care Companion account',
      text: [
        'A new passkey can now sign in to your account.',
        "If you didn't add it, open Settings in the app, remove the passkey, and sign out any device that you don't know.",
      ].join('\n\n'),
    });
  },
};
