export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection: expo-sqlite in the app, sql.js in tests and scripts. */
export interface Driver {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement to its end, and returns its rows. */
  query(sql: string, params: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
