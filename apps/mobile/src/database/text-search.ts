import { sql, type RawBuilder } from 'kysely';

/** Characters that match each other in a search, in either case. */
const EQUIVALENT_CHARACTERS = [
  'aàáâäãå',
  'cç',
  'eèéêë',
  'iìíîï',
  'nñ',
  'oòóôöõ',
  'uùúûü',
  'yÿ',
  "'’‘",
  '"“”',
];

function buildCharacterPattern(character: string): string {
  // Inside brackets, "^" negates the set.
  if (character === '^') return character;
  const variants = EQUIVALENT_CHARACTERS.find((group) => group.includes(character)) ?? character;
  return `[${[...new Set(variants + variants.toUpperCase())].join('')}]`;
}

/**
 * True where the record's `fieldNames` hold every word of `searchText`, whatever the case and
 * accents. It uses GLOB because SQLite's LIKE ignores case for ASCII letters only.
 */
export function matchSearchText(fieldNames: string[], searchText: string): RawBuilder<boolean> {
  const searchedText = sql.join(
    fieldNames.map((name) => sql`coalesce(record ->> ${name}, '')`),
    sql` || ' ' || `,
  );
  const words = searchText.normalize('NFC').toLowerCase().trim().split(/\s+/);
  const conditions = words.map(
    (word) =>
      sql`(${searchedText}) glob ${`*${Array.from(word, buildCharacterPattern).join('')}*`}`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
