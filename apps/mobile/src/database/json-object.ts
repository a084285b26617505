import { sql, type RawBuilder } from 'kysely';

/** Builds an object that has one member for each of `columnNames`. */
export function buildJsonObject(columnNames: readonly string[]): RawBuilder<string> {
  const members = columnNames.map((name) => sql`${sql.lit(name)}, ${sql.ref(name)}`);
  return sql`json_object(${sql.join(members)})`;
}
