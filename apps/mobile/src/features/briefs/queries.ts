import type { Brief, BriefContent, BriefSectionName } from '@care/domain/briefs/brief';
import { mergeText, type Edit } from '@care/domain/briefs/merge-content';
import type { Child } from '@care/domain/children/child';
import { getLocalDate } from '@care/domain/time/time-zones';
import { sql, type Updateable } from 'kysely';

import type { Database, TableName, Tables } from '../../database/database.ts';
import { deleteDraft, type DraftKey } from '../../session/drafts.ts';

/** The tables that `listBriefs` reads. */
export const BRIEF_TABLE_NAMES: TableName[] = ['briefs', 'events'];

type BriefRow = Tables['briefs'];

export type BriefKey = Pick<BriefRow, 'childId' | 'id'>;

/** Has the device's edits, and the event's current title and date while the event exists. */
export type LocalBrief = Brief & { syncState: 'synced' | 'pending' | 'rejected' };

export function getSectionDraftKey({ childId, id }: BriefKey, name: BriefSectionName): DraftKey {
  return { childId, key: `briefs:${id}:${name}` };
}

function parseBrief({ record, editedContent, isRejected }: BriefRow): LocalBrief {
  const brief = JSON.parse(record) as Brief;
  if (editedContent === null) return { ...brief, syncState: 'synced' };

  const content = JSON.parse(editedContent) as BriefContent;
  return { ...brief, content, syncState: isRejected ? 'rejected' : 'pending' };
}

/** Newest first. */
export async function listBriefs(database: Database, child: Child): Promise<LocalBrief[]> {
  const rows = await database
    .selectFrom('briefs')
    .leftJoin('events', (join) =>
      join
        .onRef('events.childId', '=', 'briefs.childId')
        .on('events.id', '=', sql<string>`briefs.record ->> 'eventId'`)
        .on('events.deletedAt', 'is', null),
    )
    .selectAll('briefs')
    .select(['events.startAt', sql<string | null>`events.record ->> 'title'`.as('title')])
    .where('briefs.childId', '=', child.id)
    .orderBy(sql`briefs.record ->> 'createdAt'`, 'desc')
    .execute();

  return rows.map(({ startAt, title, ...row }) => {
    const brief = parseBrief(row);
    if (startAt === null || title === null) return brief;
    return { ...brief, eventTitle: title, eventDate: getLocalDate(startAt, child.timeZone) };
  });
}

export async function findBrief(
  database: Database,
  child: Child,
  briefId: string,
): Promise<LocalBrief | null> {
  return (await listBriefs(database, child)).find(({ id }) => id === briefId) ?? null;
}

export function findBriefRow(database: Database, key: BriefKey): Promise<BriefRow | undefined> {
  return database
    .selectFrom('briefs')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirst();
}

export async function updateBriefRow(
  database: Database,
  key: BriefKey,
  columns: Updateable<BriefRow>,
): Promise<void> {
  await database
    .updateTable('briefs')
    .set(columns)
    .where((where) => where.and(key))
    .execute();
}

export async function deleteBriefRow(database: Database, key: BriefKey): Promise<void> {
  await database
    .deleteFrom('briefs')
    .where((where) => where.and(key))
    .execute();
}

/** Leaves an existing row as it is. */
export async function insertBrief(database: Database, child: Child, brief: Brief): Promise<void> {
  await database
    .insertInto('briefs')
    .orIgnore()
    .values({
      childId: child.id,
      id: brief.id,
      rights: JSON.stringify(child.rights),
      record: JSON.stringify(brief),
      isRejected: 0,
    })
    .execute();
}

/** Lists the briefs with edits that only this device has. */
export function listEditedBriefKeys(database: Database): Promise<BriefKey[]> {
  return database
    .selectFrom('briefs')
    .select(['childId', 'id'])
    .where('editedContent', 'is not', null)
    .execute();
}

/** Merges `edit` with any change that arrived while the user typed, and deletes its draft. */
export function saveSectionEdit(
  database: Database,
  key: BriefKey,
  name: BriefSectionName,
  edit: Edit<string>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const row = await findBriefRow(transaction, key);
    if (!row) throw new Error(`briefId=${key.id} does not exist`);

    const { content } = parseBrief(row);
    const editedContent = JSON.stringify({ ...content, [name]: mergeText(content[name], edit) });
    await updateBriefRow(transaction, key, { editedContent, isRejected: 0 });
    await deleteDraft(transaction, getSectionDraftKey(key, name));
  });
}
