import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';

import { createPreparingPool } from './prepared-statements.ts';
import type { AccountTables } from './tables/accounts.ts';
import type { AssistantTables } from './tables/assistant.ts';
import type { AuditTables } from './tables/audit.ts';
import type { BriefTables } from './tables/briefs.ts';
import type { ChildTables } from './tables/children.ts';
import type { DocumentTables } from './tables/documents.ts';
import type { PasskeyTables } from './tables/passkeys.ts';
import type { PlanTables } from './tables/plans.ts';
import type { ReminderTables } from './tables/reminders.ts';
import type { SyncTables } from './tables/sync.ts';

export interface Tables
  extends
    AccountTables,
    AssistantTables,
    AuditTables,
    BriefTables,
    ChildTables,
    DocumentTables,
    PasskeyTables,
    PlanTables,
    ReminderTables,
    SyncTables {}

/** The pool or an open transaction. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [
      new CamelCasePlugin({ underscoreBeforeDigits: true, maintainNestedObjectKeys: true }),
    ],
  });
}
