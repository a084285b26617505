export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** One encrypted database for each user. */
export interface DatabaseStorage {
  /** Creates the database if it does not exist. */
  openDatabase(userId: string): Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase(userId: string): Promise<void>;
}
