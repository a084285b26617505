import type { AuditAction } from '@care/domain/audit/audit-event';
import type { Generated } from 'kysely';

export interface AuditTables {
  auditEvents: {
    id: Generated<number>;
    childId: string;
    actorId: Generated<string | null>;
    action: AuditAction;
    subjectId: string | null;
    createdAt: Generated<string>;
  };
}
