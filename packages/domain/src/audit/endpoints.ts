import { object } from 'yup';

import type { AuditEvent } from './audit-event.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { childParamsSchema } from '../children/child.ts';
import { createIntegerField } from '../validation/fields.ts';

export interface AuditEventPage {
  /** Newest first. */
  auditEvents: AuditEvent[];
  /** The `cursor` of the next page. Null on the last page. */
  nextCursor: number | null;
}

export const auditEndpoints = {
  listAuditEvents: {
    method: 'GET',
    path: '/v1/children/:childId/audit-events',
    access: 'user',
    params: childParamsSchema,
    query: object({ cursor: createIntegerField(1, Number.MAX_SAFE_INTEGER).optional() }),
    response: declareResponse<AuditEventPage>(),
  },
} satisfies Record<string, Endpoint>;
