import { addMilliseconds, HOUR_MS } from '@care/domain/time/durations';

import { discardPendingUpload } from './pending-uploads.ts';
import type { ServerJob } from '../../context.ts';

const MAXIMUM_UPLOAD_DURATION_MS = HOUR_MS;

export const deleteFilesJob: ServerJob<{ storageKeys: string[] }> = {
  name: 'deleteFiles',
  async run({ fileStore }, { storageKeys }) {
    for (const storageKey of storageKeys) await fileStore.deleteFile(storageKey);
  },
};

/** Deletes what an unused upload URL, a killed process or a failing volume left. */
export const deleteAbandonedUploadsJob: ServerJob = {
  name: 'deleteAbandonedUploads',
  cronSchedule: '43 * * * *',
  async run(context) {
    const cutoffTime = addMilliseconds(context.clock.getTime(), -MAXIMUM_UPLOAD_DURATION_MS);
    await context.fileStore.deleteTemporaryFiles({ modifiedBefore: cutoffTime });

    const uploads = await context.database
      .selectFrom('pendingUploads')
      .select('id')
      .where('createdAt', '<', cutoffTime.toISOString())
      .execute();
    for (const { id } of uploads) await discardPendingUpload(context, id);
  },
};
