import type { AuditAction } from '@care/domain/audit/audit-event';
import type { AccessGrant } from '@care/domain/memberships/membership';
import type { Generated } from 'kysely';

export interface AuditTables {
  auditEvents: {
    id: Generated<number>;
    childId: string;
    actorId: Generated<string | null>;
    action: AuditAction;
    subjectId: string | null;
    accessGrant: AccessGrant | null;
    createdAt: Generated<string>;
  };
}
