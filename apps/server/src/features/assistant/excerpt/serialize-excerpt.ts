import type { Citation } from '@care/domain/assistant/chat-message';
import { redactEmailAddresses } from '@care/domain/assistant/redact-email-addresses';

/** In UTF-16 code units of JSON. */
export const MAXIMUM_EXCERPT_LENGTH = 100_000;
/** Covers the section names, the punctuation and `cutSections`. */
const STRUCTURE_LENGTH = 1000;

export interface ExcerptEntry {
  value: object;
  citation?: Citation;
}

export interface ExcerptSection {
  name: string;
  maximumLength: number;
  /** Most important first. */
  entries: ExcerptEntry[];
}

export interface Excerpt {
  /** A JSON object with one array for each section, and `cutSections`. */
  data: string;
  /** The records that `data` holds, by id. */
  citations: Map<string, Citation>;
}

function serializeValue(value: object): string {
  return JSON.stringify(value, (_key, field: unknown) =>
    typeof field === 'string' ? redactEmailAddresses(field) : (field ?? undefined),
  );
}

/** Omits each entry that does not fit, and names its section in `cutSections`. */
export function serializeExcerpt(sections: ExcerptSection[]): Excerpt {
  const valuesBySection: Record<string, object[]> = {};
  const citations = new Map<string, Citation>();
  const cutSections = new Set<string>();
  let totalLength = STRUCTURE_LENGTH;

  for (const { name, maximumLength, entries } of sections) {
    const lengthLimit = Math.min(totalLength + maximumLength, MAXIMUM_EXCERPT_LENGTH);
    const values: object[] = [];
    for (const { value, citation } of entries) {
      // An earlier section already holds this record.
      if (citation && citations.has(citation.recordId)) continue;

      const entryLength = serializeValue(value).length + ','.length;
      if (totalLength + entryLength > lengthLimit) {
        cutSections.add(name);
        continue;
      }
      totalLength += entryLength;
      values.push(value);
      if (citation) citations.set(citation.recordId, citation);
    }
    valuesBySection[name] = values;
  }

  return { data: serializeValue({ ...valuesBySection, cutSections: [...cutSections] }), citations };
}
