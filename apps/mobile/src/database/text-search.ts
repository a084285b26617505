import { sql, type RawBuilder } from 'kysely';

/**
 * The characters that match each ASCII character in a search, in either case. A change needs a
 * migration, because `notes.searchText` stores folded text.
 */
const VARIANTS_BY_CHARACTER = {
  a: 'àáâäãå',
  c: 'ç',
  e: 'èéêë',
  i: 'ìíîï',
  n: 'ñ',
  o: 'òóôöõ',
  u: 'ùúûü',
  y: 'ÿ',
  "'": '’‘',
  '"': '“”',
};

const asciiCharactersByVariant = new Map(
  Object.entries(VARIANTS_BY_CHARACTER).flatMap(([character, variants]) =>
    Array.from(variants + variants.toUpperCase(), (variant) => [variant, character] as const),
  ),
);

/** Returns SQL that lowers the ASCII letters of the SQL `expression`, and replaces each variant. */
export function buildFoldedText(expression: string): string {
  const lowerText = `lower(${expression})`;
  const replacedText = [...asciiCharactersByVariant].reduce(
    (text, [variant, character]) =>
      `replace(${text}, '${variant}', '${character.replace("'", "''")}')`,
    lowerText,
  );
  const isAscii = `length(${expression}) = octet_length(${expression})`;
  return `iif(${isAscii}, ${lowerText}, ${replacedText})`;
}

/** SQLite lowers only ASCII letters, so the pattern of any other letter holds both of its cases. */
function buildCharacterPattern(character: string): string {
  if ('*?['.includes(character)) return `[${character}]`;
  if (/[ -~]/.test(character)) return character;
  return asciiCharactersByVariant.get(character) ?? `[${character}${character.toUpperCase()}]`;
}

/**
 * True where `foldedText`, SQL for a value of `buildFoldedText`, holds every word of `searchText`,
 * whatever the case and accents.
 */
export function matchSearchText(foldedText: string, searchText: string): RawBuilder<boolean> {
  const words = searchText.normalize('NFC').toLowerCase().trim().split(/\s+/);
  const conditions = words.map(
    (word) =>
      sql`${sql.raw(foldedText)} glob ${`*${Array.from(word, buildCharacterPattern).join('')}*`}`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
