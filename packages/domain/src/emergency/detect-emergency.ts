import {
  createEmergency,
  EMERGENCY_KINDS,
  type Emergency,
  type EmergencyKind,
} from './emergency.ts';
import { normalizeMessage } from './normalize-message.ts';
import { IMMEDIATE_DANGER_PATTERNS } from './patterns/immediate-danger.ts';
import { POISONING_PATTERNS } from './patterns/poisoning.ts';
import { SUICIDE_RISK_PATTERNS } from './patterns/suicide-risk.ts';
import { WILL_NOT } from './patterns/terms.ts';

const patternsByKind: Record<EmergencyKind, string[]> = {
  immediateDanger: IMMEDIATE_DANGER_PATTERNS,
  poisoning: POISONING_PATTERNS,
  suicideRisk: SUICIDE_RISK_PATTERNS,
};

/** Ends the text before a denied match: "no seizures", "hasn't had a seizure", "not choking". */
const DENIAL_PREFIX_PATTERN =
  /\b(?:(?<!\b(?:oh|god|omg|no) )no|zero|without|not|never|(?:has|have|had|did|does|is|was)nt|pas de|aucune?) (?:(?:had|have|been|a|an|any|more|new|signs? of) ){0,3}$/;
/** A phrase that is itself negative cannot be denied: "no not breathing". */
const NEGATIVE_PHRASE_PATTERN = new RegExp(`^(?:no|dont|didnt|${WILL_NOT}) `);
/** Cancels a denial: "no seizures for a year until today", "never had a seizure this long". */
const RECURRENCE_PATTERN =
  /\b(?:until|till|except|before|again|now|happening|started|ended|like (?:this|that)|(?:this|that) (?:long|bad)|(?:having|had|has) (?:one|another))\b/;

function isDenied(text: string, { 0: phrase, index }: RegExpExecArray): boolean {
  return (
    DENIAL_PREFIX_PATTERN.test(text.slice(0, index)) &&
    !NEGATIVE_PHRASE_PATTERN.test(phrase) &&
    !RECURRENCE_PATTERN.test(text.slice(index + phrase.length))
  );
}

function mentionsKind(text: string, kind: EmergencyKind): boolean {
  return patternsByKind[kind].some((source) =>
    [...text.matchAll(new RegExp(`\\b(?:${source})\\b`, 'g'))].some(
      (match) => !isDenied(text, match),
    ),
  );
}

/**
 * Returns the fixed reply if `message` mentions an emergency, past or present, in English or French.
 * A false negative is the greater harm, so only an explicit denial suppresses a match.
 */
export function detectEmergency(message: string): Emergency | null {
  const text = normalizeMessage(message);
  return createEmergency(EMERGENCY_KINDS.filter((kind) => mentionsKind(text, kind)));
}
