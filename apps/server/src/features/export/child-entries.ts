import { buffer } from 'node:stream/consumers';

import { getDocumentFileName } from '@care/domain/documents/file-names';
import { detectMimeType } from '@care/domain/documents/file-rules';
import {
  CSV_COLLECTION_NAMES,
  csvTables,
  type CsvCollectionName,
  type CsvContext,
} from '@care/domain/export/csv-tables';
import { getDocumentPath } from '@care/domain/export/file-names';
import { MISSING_FILE_NOTICE } from '@care/domain/export/readme';
import { hasRight } from '@care/domain/memberships/rights';
import { canViewCollection, COLLECTION_NAMES } from '@care/domain/sync/collections';
import { createCachedGetLocalDateTime } from '@care/domain/time/local-time-cache';

import {
  readJsonPages,
  readRecordJsonPages,
  readRecordPages,
  requireUnreducedRights,
  type ChildScope,
} from './read-pages.ts';
import { serializeCsv, serializeJsonArray } from './serializers.ts';
import type { ZipEntry } from './zip-stream.ts';
import type { FileStore } from '../../files/file-store.ts';
import { getDocumentKey } from '../../files/storage-keys.ts';

async function collectRows<Row>(pages: AsyncIterable<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of pages) rows.push(...page);
  return rows;
}

function createCsvEntry<Name extends CsvCollectionName>(
  scope: ChildScope,
  collectionName: Name,
  csvContext: CsvContext,
): ZipEntry {
  const table = csvTables[collectionName];
  return {
    path: table.fileName,
    openContent: () =>
      serializeCsv(readRecordPages(scope, collectionName, table.sortField), table, csvContext),
  };
}

function listJsonEntries(scope: ChildScope): ZipEntry[] {
  const { child } = scope;
  const canUseAssistant = hasRight(child.rights, 'assistant', 'use');
  const canViewBriefs = canUseAssistant && hasRight(child.rights, 'calendar', 'view');
  const otherTables = [
    { tableName: 'chatMessages', sortField: 'sequence', isVisible: canUseAssistant },
    { tableName: 'briefs', sortField: 'id', isVisible: canViewBriefs },
    { tableName: 'memberships', sortField: 'id', isVisible: true },
    { tableName: 'auditEvents', sortField: 'id', isVisible: child.isOwner },
  ] as const;

  return [
    { path: 'json/child.json', openContent: () => [JSON.stringify(child, null, 2)] },
    ...COLLECTION_NAMES.filter((name) => canViewCollection(child.rights, name)).map((name) => ({
      path: `json/${name}.json`,
      openContent: () => serializeJsonArray(readRecordJsonPages(scope, name, 'version')),
    })),
    ...otherTables
      .filter(({ isVisible }) => isVisible)
      .map((table) => ({
        path: `json/${table.tableName}.json`,
        openContent: () => serializeJsonArray(readJsonPages(scope, table)),
      })),
  ];
}

/** Buffers the avatar, of at most 1 MB, because its content determines its file extension. */
async function createAvatarEntry(fileStore: FileStore, avatarKey: string): Promise<ZipEntry> {
  const content = await buffer(await fileStore.readFile(avatarKey));
  const mimeType = detectMimeType(content);
  if (!mimeType) throw new Error(`avatarKey=${avatarKey} has an unknown file type`);
  return { path: getDocumentFileName({ title: 'photo', mimeType }), openContent: () => [content] };
}

/** A notice replaces a missing file, which would otherwise make every export of the child fail. */
async function createFileEntry(
  { child, runTransaction }: ChildScope,
  fileStore: FileStore,
  { path, storageKey }: { path: string; storageKey: string },
): Promise<ZipEntry> {
  if (!(await fileStore.hasFile(storageKey))) {
    return { path: `${path} is missing.txt`, openContent: () => [MISSING_FILE_NOTICE] };
  }
  return {
    path,
    isCompressed: true,
    async openContent() {
      await runTransaction((transaction) => requireUnreducedRights(transaction, child));
      return fileStore.readFile(storageKey);
    },
  };
}

/** Lists the files that the user may see, with paths relative to the child's directory. */
export async function listChildEntries(
  scope: ChildScope,
  fileStore: FileStore,
): Promise<ZipEntry[]> {
  const { child } = scope;
  const medications = await collectRows(readRecordPages(scope, 'medications', 'id'));
  const documents = await collectRows(readRecordPages(scope, 'documents', 'title'));

  const documentEntries = await Promise.all(
    documents.map(async (document, index) => ({
      documentId: document.id,
      ...(await createFileEntry(scope, fileStore, {
        path: getDocumentPath(document, index),
        storageKey: getDocumentKey(child.id, document.id),
      })),
    })),
  );
  const csvContext: CsvContext = {
    child,
    getLocalDateTime: createCachedGetLocalDateTime(child.timeZone),
    medicationNamesById: new Map(medications.map(({ id, name }) => [id, name])),
    documentPathsById: new Map(documentEntries.map(({ documentId, path }) => [documentId, path])),
  };
  const csvEntries = CSV_COLLECTION_NAMES.filter((name) =>
    canViewCollection(child.rights, name),
  ).map((name) => createCsvEntry(scope, name, csvContext));
  const avatarEntries =
    child.avatarKey && (await fileStore.hasFile(child.avatarKey))
      ? [await createAvatarEntry(fileStore, child.avatarKey)]
      : [];

  return [...csvEntries, ...listJsonEntries(scope), ...avatarEntries, ...documentEntries];
}
