import type { Database } from './database.ts';

/** A JSON value that one user keeps on one device. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export async function getSetting<Value>(
  database: Database,
  { key, defaultValue }: Setting<Value>,
): Promise<Value> {
  const row = await database
    .selectFrom('settings')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : defaultValue;
}

export async function setSetting<Value>(
  database: Database,
  { key }: Setting<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await database
    .replaceInto('settings')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}
