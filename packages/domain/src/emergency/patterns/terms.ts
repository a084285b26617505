// Parts of the regular expressions in this directory, which match the output of `normalizeMessage`.

/** `alternatives` are separated by a comma and white space. */
export function matchAny(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Matches up to `maximumCount` words of one clause, each followed by a space. */
export function skipWords(maximumCount: number): string {
  return `(?:\\w+ ){0,${maximumCount}}`;
}

export const CANNOT = matchAny(`cant, cannot, can not, couldnt, could not, unable to, not able to`);
export const WILL_NOT = matchAny(
  `${CANNOT}, not, wont, isnt, wasnt, doesnt, wouldnt, hasnt, no longer`,
);
export const SELF = '(?:my|him|her|them|their|our) ?(?:self|slef|selves)';
export const POSSESSIVE = matchAny('my, his, her, their');
export const CHILD =
  matchAny(`(?:grand)?son, (?:grand)?daughter, child, kid, kiddo, boy, girl, baby,
  toddler, teen, little (?:guy|one), \\w+ (?:year|yr) old, \\d+ ?yo`);
export const PERSON =
  matchAny(`him, her(?= ,|$| anywhere| at | in | and | since | outside| now| please| help),
  them, (?:my|our|the) ${CHILD}`);
