import { object, type InferType } from 'yup';

import { createEnumField, createRequiredTextField } from '../validation/fields.ts';

/** Accompanies every AI output, on screen and in a PDF. */
export const AI_FOOTER_TEXT = 'Not medical advice';

const AI_REPORT_REASONS = ['inaccurate', 'unsafe', 'offensive', 'other'] as const;

export const aiReportSchema = object({
  outputKind: createEnumField(['chat', 'narrative', 'brief']),
  reason: createEnumField(AI_REPORT_REASONS),
  content: createRequiredTextField(25_000),
});

export type AiReport = InferType<typeof aiReportSchema>;
