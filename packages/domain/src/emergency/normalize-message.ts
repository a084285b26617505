/** Each key replaces the words that its pattern matches, so the other patterns need one spelling. */
const MISSPELLING_PATTERNS: Record<string, RegExp> = {
  'a lot': /\balot\b/g,
  accidentally: /\bac+[ie]dent(?:al)?l?y\b/g,
  allergic: /\bal+erg[ie]c\b/g,
  ambulance: /\bamb[uia]l+[ae]n[cs]e\b/g,
  anaphylaxis: /\ban+[aiy]?(?:ph|f)[aeiy]?l+a[xc]\w*/g,
  bleeding: /\bble[ea]?ding?\b/g,
  breathe: /\b(?:bre+the?|braethe?|breahte?)\b/g,
  breathing: /\bbr(?:ea|ae|e+)(?:th|ht|t)e?(?:ing?|ign|ng)\b/g,
  choking: /\bcho[ac]?ke?ing?\b/g,
  collapsed: /\bcol+ap+se?d\b/g,
  drowning: /\bdrownd?ing?\b/g,
  help: /\bh+e+l+p+\b/g,
  overdosed: /\bover ?do[sz]+e?d\b/g,
  please: /\b(?:pl[sz]+|plea+se+)\b/g,
  seizing: /\bs(?:ei|ie|ee|ea)ze?ing?\b/g,
  seizure: /\b[sc](?:ei|ie|ee|ea|e|i)z+(?:ure|uer|ur|er|our|re)\b|\bs(?:ei|ie|ee|ea)sure\b/g,
  stopped: /\bstop+(?:ed|d|t)\b/g,
  struggling: /\bstrug+e?ling?\b/g,
  suicidal: /\bs(?:ui|iu|u)[cs][ia]d\w+/g,
  swallowed: /\bsw[ao]l+owe?d\b/g,
  swollen: /\bswol+[ei]n\b/g,
  through: /\bthru\b/g,
  tongue: /\bto?unge\b/g,
  unconscious: /\bunco?n[sc]+[hieo]+u?s\b/g,
  unresponsive: /\b(?:un|non) ?respon[sc]\w+/g,
};

/**
 * Returns lowercase words without accents or apostrophes, separated by single spaces, with " , " in
 * place of each punctuation mark and with common misspellings corrected.
 */
export function normalizeMessage(message: string): string {
  let text = message
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200d]/g, '')
    // Joins the digits of "2.5" and "8:30", so that neither reads as a count.
    .replace(/(\d)[.,:](?=\d)/g, '$1_')
    .replace(/[.,;:!?\n]+/g, ' , ')
    .replace(/[^\w,]+/g, ' ')
    .trim();
  for (const [word, pattern] of Object.entries(MISSPELLING_PATTERNS)) {
    text = text.replace(pattern, word);
  }
  return text;
}
