import { object } from 'yup';

import type { Interaction } from './interaction-flag.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { childParamsSchema } from '../children/child.ts';
import { medicationFields } from '../medications/medication.ts';
import { createArrayField } from '../validation/fields.ts';

export const MAXIMUM_CHECKED_NAME_COUNT = 50;

/** `a` and `b` are names as sent, and `a` precedes `b` in the request. */
interface InteractionPair extends Interaction {
  a: string;
  b: string;
}

export interface InteractionCheckResponse {
  /** Most severe first. */
  pairs: InteractionPair[];
  /** Includes a partly recognized name, whose recognized part can still appear in `pairs`. */
  unrecognizedNames: string[];
}

export interface NameSuggestions {
  /** Known names that continue the typed text. */
  completions: string[];
  /** The typed text with its misspelled words replaced. */
  correction: string | null;
}

export const interactionEndpoints = {
  checkInteractions: {
    method: 'POST',
    path: '/v1/interaction-checks',
    access: 'user',
    body: object({
      medicationNames: createArrayField(medicationFields.name, MAXIMUM_CHECKED_NAME_COUNT),
    }),
    response: declareResponse<InteractionCheckResponse>(),
  },
  checkChildInteractions: {
    method: 'POST',
    path: '/v1/children/:childId/interaction-checks',
    access: 'user',
    params: childParamsSchema,
    response: declareResponse<InteractionCheckResponse>(),
  },
  // POST, because proxies log URLs.
  suggestMedicationNames: {
    method: 'POST',
    path: '/v1/medication-name-suggestions',
    access: 'user',
    body: object({ text: medicationFields.name }),
    response: declareResponse<NameSuggestions>(),
  },
} satisfies Record<string, Endpoint>;
