import { hasRight } from '@care/domain/memberships/rights';
import { sql } from 'kysely';

import type { Session, SessionListener } from '../../session/session.ts';
import { listChildren } from '../../sync/manifest.ts';

/** Sync deletes the documents that the user may no longer see, so their thumbnails go too. */
async function deleteUnreferencedImages({ database }: Session): Promise<void> {
  await sql`
    delete from cachedImages where storageKey in (
      select storageKey from cachedImages
      except select record ->> 'storageKey' from documents where deletedAt is null
      except select record ->> 'avatarKey' from children
    )
  `.execute(database);
}

/** Deletes the uploads that arrived without a response, and those for which `vault: view` is lost. */
async function deleteObsoleteUploads({ database, invalidateTables }: Session): Promise<void> {
  const hiddenChildIds = (await listChildren(database))
    .filter(({ rights }) => !hasRight(rights, 'vault', 'view'))
    .map(({ id }) => id);
  const hasDocument = sql<boolean>`(childId, documentId) in (select childId, id from documents)`;

  const deletedUploads = await database
    .deleteFrom('documentUploads')
    .where((builder) => builder.or([hasDocument, builder('childId', 'in', hiddenChildIds)]))
    .returning('documentId')
    .execute();
  if (deletedUploads.length > 0) await invalidateTables(['documentUploads']);
}

export const documentListener: SessionListener = {
  async reconcile(session) {
    await deleteUnreferencedImages(session);
    await deleteObsoleteUploads(session);
  },
  cleanUp: ({ services }) => Promise.resolve(services.files.deleteTemporaryFiles()),
};
