import type { AuditAction } from '@care/domain/audit/audit-event';

import type { Database } from '../../database/database.ts';

/** The actor is the transaction's user, and null in a job. */
export async function recordAuditEvent(
  database: Database,
  auditEvent: { childId: string; action: AuditAction; subjectId?: string },
): Promise<void> {
  await database.insertInto('auditEvents').values(auditEvent).execute();
}
