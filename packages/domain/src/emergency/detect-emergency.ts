import { EMERGENCY_NUMBERS, type EmergencyService } from './emergency-numbers.ts';
import { emergencyPatternSources } from './emergency-patterns.ts';

const EMERGENCY_KINDS = ['immediateDanger', 'poisoning', 'suicideRisk'] as const;

type EmergencyKind = (typeof EMERGENCY_KINDS)[number];

export interface Emergency {
  /** The fixed reply. */
  reply: string;
  /** The services to offer a call button for. Always starts with 911. */
  services: EmergencyService[];
}

const { emergency, poisonCentre, crisisHelpline } = EMERGENCY_NUMBERS;

const responses: Record<EmergencyKind, { service: EmergencyService; advice: string }> = {
  immediateDanger: {
    service: 'emergency',
    advice: `If anyone is in danger, or you aren't sure, call ${emergency.displayNumber} now. This app can't get help for you.`,
  },
  poisoning: {
    service: 'poisonCentre',
    advice: `For an extra dose, the wrong medication or something swallowed, call the ${poisonCentre.name} at ${poisonCentre.displayNumber}. Don't wait for symptoms.`,
  },
  suicideRisk: {
    service: 'crisisHelpline',
    advice: `If you or your child may be thinking of suicide or self-harm, call or text ${crisisHelpline.displayNumber} at any hour. You don't have to face this alone.`,
  },
};

/** Ends the text before a denied match: "no seizures", "hasn't had a seizure", "not choking". */
const DENIAL_PREFIX_PATTERN =
  /\b(?:no|zero|without|not|never|(?:has|have|had|did|does|is|was)nt|pas de|aucune?) (?:(?:had|have|been|a|an|any|more|new|signs? of) ){0,3}$/;
const DENIAL_SUFFIX_PATTERN = /^ (?:free|(?:action |safety )?plan|protocol|training|prevention)\b/;
/** Cancels a denial: "no seizures for a year until today", "never had a seizure this long". */
const RECURRENCE_PATTERN =
  /\b(?:until|till|except|before|again|now|happening|started|ended|like (?:this|that)|(?:this|that) (?:long|bad)|(?:having|had|has) (?:one|another))\b/;

function normalizeText(text: string): string {
  return (
    text
      .replace(/['‘’ʼ`´]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200d]/g, '')
      // Joins the digits of "2.5" and "8:30", so that neither reads as a count.
      .replace(/(\d)[.,:](?=\d)/g, '$1_')
      .replace(/[.,;:!?\n]+/g, ' , ')
      .replace(/[^\w,]+/g, ' ')
      .trim()
  );
}

function isDenied(text: string, match: RegExpExecArray): boolean {
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + match[0].length);
  const hasDenial = DENIAL_PREFIX_PATTERN.test(prefix) || DENIAL_SUFFIX_PATTERN.test(suffix);
  return hasDenial && !prefix.endsWith('oh no ') && !RECURRENCE_PATTERN.test(suffix);
}

function mentionsKind(text: string, kind: EmergencyKind): boolean {
  return emergencyPatternSources[kind].some((source) =>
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
  const text = normalizeText(message);
  const mentionedKinds = EMERGENCY_KINDS.filter((kind) => mentionsKind(text, kind));
  if (mentionedKinds.length === 0) return null;

  const kinds = [...new Set<EmergencyKind>(['immediateDanger', ...mentionedKinds])];
  return {
    reply: kinds.map((kind) => responses[kind].advice).join('\n\n'),
    services: kinds.map((kind) => responses[kind].service),
  };
}
