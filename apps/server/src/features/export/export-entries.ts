import { getChildDirectoryName } from '@care/domain/export/file-names';
import { EXPORT_README } from '@care/domain/export/readme';

import { loadAccountDetails } from './account-queries.ts';
import { listChildEntries } from './child-entries.ts';
import type { ZipEntry } from './zip-stream.ts';
import type { ServerContext } from '../../context.ts';
import type { UserScope } from '../../http/user-scope.ts';
import { recordAuditEvent } from '../audit/queries.ts';
import { listChildren } from '../children/queries.ts';

/** Lists the files of the user's export, and records the export in each child's audit log. */
export async function listExportEntries(
  { clock, fileStore }: ServerContext,
  { runTransaction, userId, deviceId }: UserScope,
): Promise<ZipEntry[]> {
  const now = clock.getTime();
  const account = await runTransaction((transaction) =>
    loadAccountDetails(transaction, { userId, deviceId }, now),
  );
  const children = await runTransaction((transaction) => listChildren(transaction, now));

  const entries: ZipEntry[] = [
    { path: 'README.txt', openContent: () => [EXPORT_README] },
    { path: 'account.json', openContent: () => [JSON.stringify(account, null, 2)] },
  ];
  for (const [index, child] of children.entries()) {
    await runTransaction((transaction) =>
      recordAuditEvent(transaction, { childId: child.id, action: 'recordExported' }),
    );
    const directoryName = getChildDirectoryName(child.name, index);
    for (const entry of await listChildEntries({ child, runTransaction }, fileStore)) {
      entries.push({ ...entry, path: `${directoryName}/${entry.path}` });
    }
  }
  return entries;
}
