import type { Document } from '@care/domain/documents/document';

import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { reserveVersions } from '../../sync/versions.ts';

export interface DocumentParams {
  childId: string;
  documentId: string;
}

function createUnknownDocumentError({ childId, documentId }: DocumentParams): ApiError {
  return new ApiError('FORBIDDEN', `childId=${childId} has no documentId=${documentId}`);
}

export function getDocument(transaction: Transaction, params: DocumentParams): Promise<Document> {
  return transaction
    .selectFrom('documents')
    .selectAll()
    .where('childId', '=', params.childId)
    .where('id', '=', params.documentId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createUnknownDocumentError(params));
}

/** Also true for a deleted document. */
export async function isDocumentIdUsed(
  transaction: Transaction,
  { childId, documentId }: DocumentParams,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('documents')
    .select('id')
    .where('childId', '=', childId)
    .where('id', '=', documentId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertDocument(transaction: Transaction, document: Document): Promise<void> {
  const { childId } = document;
  const version = await reserveVersions(transaction, { childId, collectionName: 'documents' }, 1);
  await transaction
    .insertInto('documents')
    .values({ ...document, version })
    .execute();
}

export async function updateDocument(
  transaction: Transaction,
  { childId, documentId }: DocumentParams,
  changes: Partial<Document> & Pick<Document, 'updatedAt' | 'updatedBy'>,
): Promise<void> {
  const version = await reserveVersions(transaction, { childId, collectionName: 'documents' }, 1);
  await transaction
    .updateTable('documents')
    .set({ ...changes, version })
    .where('childId', '=', childId)
    .where('id', '=', documentId)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => createUnknownDocumentError({ childId, documentId }));
}
