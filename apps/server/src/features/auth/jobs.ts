import type { ServerJob } from '../../context.ts';

export const deleteExpiredCredentialsJob: ServerJob = {
  name: 'deleteExpiredCredentials',
  cronSchedule: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.getTime();
    await database.deleteFrom('signInCodes').where('expiresAt', '<=', now.toISOString()).execute();
    await database.deleteFrom('devices').where('expiresAt', '<=', now.toISOString()).execute();
    await database.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
  },
};
