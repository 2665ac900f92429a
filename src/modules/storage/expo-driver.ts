import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Driver, SqlRow } from './driver';

/**
 * Statements stay prepared. That halves the round trips, and keeps SQLite's error text, which the
 * library's one-shot calls replace in a browser when they finalize a failed statement.
 */
export async function openExpoDriver(name: string): Promise<Driver> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const prepared = new Map<string, SQLiteStatement>();
  const finalize = (statement: SQLiteStatement): Promise<void> =>
    statement.finalizeAsync().catch(() => undefined);

  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        const result = await statement.executeAsync<SqlRow>(params);
        return await result.getAllAsync();
      } catch (error) {
        // A statement that failed would repeat its error when next reset.
        prepared.delete(sql);
        await finalize(statement);
        throw error;
      }
    },
    async close() {
      for (const statement of prepared.values()) await finalize(statement);
      prepared.clear();
      await database.closeAsync();
    },
  };
}
