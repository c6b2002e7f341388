import initSqlJs, { type Database } from 'sql.js';
import type { SqliteService, SqlValue } from '../../src/services/sqlite';

export function executeStatement(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): SqlValue[][] {
  const [result] = database.exec(sql, parameters);
  // The schema has no BLOB column, which is the only other value type.
  return (result?.values ?? []) as SqlValue[][];
}

/** Real SQLite in memory. Every `openDatabase` call sees the same data, as after a restart. */
export function createStandInSqlite(fileBytes?: Uint8Array): SqliteService {
  let databasePromise: Promise<Database> | undefined;

  return {
    async openDatabase() {
      databasePromise ??= initSqlJs().then(
        sqlJs => new sqlJs.Database(fileBytes),
      );
      const database = await databasePromise;
      return {
        execute: async (sql, parameters) =>
          executeStatement(database, sql, parameters),
      };
    },
  };
}
