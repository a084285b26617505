import { endpoints } from '@care/domain/api/endpoints';
import type { Brief, BriefContent } from '@care/domain/briefs/brief';
import { mergeContent } from '@care/domain/briefs/merge-content';
import type { Child } from '@care/domain/children/child';

import {
  deleteBriefRow,
  findBriefRow,
  insertBrief,
  listBriefs,
  listEditedBriefKeys,
  updateBriefRow,
  type BriefKey,
} from './queries.ts';
import { hasErrorCode } from '../../api/request-error.ts';
import type { Database } from '../../database/database.ts';
import type { Session } from '../../session/session.ts';

function parseContent(json: string): BriefContent {
  return JSON.parse(json) as BriefContent;
}

/** An edit made since `sentContent` stays pending, merged into the server's result. */
function acknowledgeUpdate(
  database: Database,
  key: BriefKey,
  sentContent: string,
  brief: Brief,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const editedContent = (await findBriefRow(transaction, key))?.editedContent ?? sentContent;
    const edit = { base: parseContent(sentContent), edited: parseContent(editedContent) };
    await updateBriefRow(transaction, key, {
      record: JSON.stringify(brief),
      editedContent:
        editedContent === sentContent ? null : JSON.stringify(mergeContent(brief.content, edit)),
      sentContent: null,
    });
  });
}

/**
 * Repeats an unacknowledged update before it sends a later edit. Otherwise the server would merge
 * the two as if they came from different devices.
 */
async function pushBrief(session: Session, key: BriefKey): Promise<void> {
  const { api, database, invalidateTables } = session;
  const row = await findBriefRow(database, key);
  if (!row?.editedContent || row.isRejected) return;

  const sentContent = row.sentContent ?? row.editedContent;
  await updateBriefRow(database, key, { sentContent });
  try {
    const brief = await api.sendRequest(endpoints.updateBrief, {
      params: { childId: key.childId, briefId: key.id },
      body: { base: (JSON.parse(row.record) as Brief).content, edited: parseContent(sentContent) },
    });
    await acknowledgeUpdate(database, key, sentContent, brief);
  } catch (error) {
    if (!hasErrorCode(error, 'FORBIDDEN', 'INVALID_REQUEST')) throw error;
    await updateBriefRow(database, key, { sentContent: null, isRejected: 1 });
  }
  await invalidateTables(['briefs']);
  await pushBrief(session, key);
}

export async function pushBriefEdits(session: Session): Promise<void> {
  for (const key of await listEditedBriefKeys(session.database)) await pushBrief(session, key);
}

/** Never replaces or deletes a row with edits. `brief` is undefined if the server has none. */
async function applyServerCopy(transaction: Database, key: BriefKey, brief?: Brief): Promise<void> {
  const row = await findBriefRow(transaction, key);
  if (!row || row.editedContent) return;

  if (!brief) await deleteBriefRow(transaction, key);
  else if (brief.version > (JSON.parse(row.record) as Brief).version)
    await updateBriefRow(transaction, key, { record: JSON.stringify(brief) });
}

/** Fetches what the user's other devices did, and any brief whose response was lost. */
export async function pullBriefs(
  { api, database, invalidateTables }: Session,
  child: Child,
): Promise<Brief[]> {
  const childId = child.id;
  // Read before the request, so that its response cannot undo a later creation or deletion.
  const knownIds = (await listBriefs(database, child)).map(({ id }) => id);
  const { briefs } = await api.sendRequest(endpoints.listBriefs, { params: { childId } });

  await database.transaction().execute(async (transaction) => {
    for (const id of knownIds) {
      const serverCopy = briefs.find((brief) => brief.id === id);
      await applyServerCopy(transaction, { childId, id }, serverCopy);
    }
    for (const brief of briefs.filter(({ id }) => !knownIds.includes(id))) {
      await insertBrief(transaction, child, brief);
    }
  });
  await invalidateTables(['briefs']);
  return briefs;
}
