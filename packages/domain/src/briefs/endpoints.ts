import { object } from 'yup';

import { briefContentSchema, briefRequestSchema, type Brief } from './brief.ts';
import type { Narrative } from './narrative.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { AI_ENDPOINT_TIMEOUT_MS } from '../assistant/endpoints.ts';
import { KILOBYTE } from '../bytes/units.ts';
import { childParamsSchema } from '../children/child.ts';
import { dateField, idField } from '../validation/fields.ts';

const briefsEndpoint = {
  path: '/v1/children/:childId/briefs',
  access: 'user',
  params: childParamsSchema,
} as const;

const briefEndpoint = {
  path: '/v1/children/:childId/briefs/:briefId',
  access: 'user',
  params: object({ childId: idField, briefId: idField }),
} as const;

export const briefEndpoints = {
  createBrief: {
    ...briefsEndpoint,
    method: 'POST',
    body: briefRequestSchema,
    response: declareResponse<Brief>(),
    timeoutMs: AI_ENDPOINT_TIMEOUT_MS,
  },
  listBriefs: {
    ...briefsEndpoint,
    method: 'GET',
    response: declareResponse<{ briefs: Brief[] }>(),
  },
  updateBrief: {
    ...briefEndpoint,
    method: 'PUT',
    body: object({ base: briefContentSchema, edited: briefContentSchema }),
    response: declareResponse<Brief>(),
    maximumBodyBytes: 256 * KILOBYTE,
  },
  deleteBrief: { ...briefEndpoint, method: 'DELETE' },
  createNarrative: {
    method: 'POST',
    path: '/v1/children/:childId/narratives',
    access: 'user',
    params: childParamsSchema,
    body: object({ startDate: dateField, endDate: dateField }),
    response: declareResponse<Narrative>(),
    timeoutMs: AI_ENDPOINT_TIMEOUT_MS,
  },
} satisfies Record<string, Endpoint>;
