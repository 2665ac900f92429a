import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { Driver, SqlRow } from '@/modules/storage/driver';

let engine: Promise<SqlJsStatic> | undefined;

export async function openSqlJs(bytes?: Uint8Array): Promise<Database> {
  engine ??= initSqlJs();
  return new (await engine).Database(bytes);
}

/** Real SQLite for Node, where expo-sqlite does not load. Closing leaves the data, as with a file. */
export function sqlJsDriver(database: Database): Driver {
  return {
    async exec(sql) {
      database.exec(sql);
    },
    async query(sql, params) {
      const statement = database.prepare(sql, params);
      try {
        const rows: SqlRow[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };
}
