import type { Document, DocumentKind } from '@care/domain/documents/document';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { listRecords } from '../../database/records.ts';
import type { DocumentUpload } from '../../database/tables/documents.ts';
import { buildFoldedText, matchSearchText } from '../../database/text-search.ts';

export interface DocumentFilter {
  kind: DocumentKind | null;
  searchText: string;
}

/** Newest first, by `docDate` or, without one, by the last change. */
export function listDocuments(
  database: Database,
  childId: string,
  { kind, searchText }: DocumentFilter,
): Promise<Document[]> {
  return listRecords(database, 'documents', childId, (query) =>
    (kind ? query.where('kind', '=', kind) : query)
      .where(matchSearchText(buildFoldedText("record ->> 'title'"), searchText))
      .orderBy(sql`coalesce(record ->> 'docDate', record ->> 'updatedAt')`, 'desc')
      .orderBy(sql`record ->> 'updatedAt'`, 'desc'),
  );
}

export function listUploads(database: Database, childId: string): Promise<DocumentUpload[]> {
  return database
    .selectFrom('documentUploads')
    .selectAll()
    .where('childId', '=', childId)
    .execute();
}

export function insertUpload(
  database: Database,
  upload: DocumentUpload,
  content: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const { documentId } = upload;
  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('documentUploads').values(upload).execute();
    await transaction
      .insertInto('documentUploadContents')
      .values({ documentId, content })
      .execute();
  });
}

export async function getUploadContent(
  database: Database,
  documentId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { content } = await database
    .selectFrom('documentUploadContents')
    .select('content')
    .where('documentId', '=', documentId)
    .executeTakeFirstOrThrow();
  return content;
}

export async function setUploadErrorCode(
  database: Database,
  documentId: string,
  errorCode: DocumentUpload['errorCode'],
): Promise<void> {
  await database
    .updateTable('documentUploads')
    .set({ errorCode })
    .where('documentId', '=', documentId)
    .execute();
}

export async function deleteUpload(database: Database, documentId: string): Promise<void> {
  await database.deleteFrom('documentUploads').where('documentId', '=', documentId).execute();
}
