import type { AuditAction } from '@care/domain/audit/audit-event';
import type { AuditEventPage } from '@care/domain/audit/endpoints';
import type { AccessGrant } from '@care/domain/memberships/membership';

import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';

const PAGE_SIZE = 50;

interface NewAuditEvent {
  childId: string;
  action: AuditAction;
  subjectId?: string;
  accessGrant?: AccessGrant;
}

/** The actor is the transaction's user, and null in a job. */
export async function recordAuditEvent(
  database: Database,
  auditEvent: NewAuditEvent,
): Promise<void> {
  await database.insertInto('auditEvents').values(auditEvent).execute();
}

/** Returns the newest events whose id is less than `cursor`. */
export async function listAuditEvents(
  transaction: Transaction,
  childId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<AuditEventPage> {
  const rows = await transaction
    .selectFrom('auditEvents')
    .leftJoin('memberships', 'memberships.id', 'auditEvents.subjectId')
    .select(['auditEvents.id', 'action', 'actorId', 'subjectId', 'accessGrant', 'createdAt'])
    .select(['memberships.userId as memberId', 'memberships.inviteEmail as memberEmail'])
    .where('auditEvents.childId', '=', childId)
    .where('auditEvents.id', '<', cursor)
    .orderBy('auditEvents.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const auditEvents = rows.slice(0, PAGE_SIZE);
  const lastEvent = auditEvents.at(-1);
  return { auditEvents, nextCursor: lastEvent && rows.length > PAGE_SIZE ? lastEvent.id : null };
}
