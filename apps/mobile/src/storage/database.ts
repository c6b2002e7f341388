import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import {
  drizzle,
  type RemoteCallback,
  type SqliteRemoteResult,
} from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteService } from '../services/sqlite';
import bundledMigrations from './migrations/bundle.json';
import { NewerVersionError } from './newerVersionError';

/** The database or one of its transactions. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** The statements of each migration. Index 0 leads to schema version 1. */
type Migrations = readonly (readonly string[])[];

function createDrizzleClient(executeQuery: RemoteCallback) {
  // The two-argument overload ignores `casing`.
  return drizzle(executeQuery, undefined, { casing: 'snake_case' });
}

/**
 * The file is opened by the first query.
 *
 * All queries share one connection, so a query issued during a transaction would
 * become part of it. A transaction therefore holds a mutex from BEGIN to COMMIT,
 * and every other query waits for that mutex.
 */
export function createDatabase(sqlite: SqliteService): Database {
  const mutex = new Mutex();
  let connection: SqliteConnection | undefined;
  const executeQuery: RemoteCallback = async (statement, params, method) => {
    connection ??= await sqlite.openDatabase();
    const rows = await connection.execute(statement, params);
    // For `get`, Drizzle expects undefined when no row matches, although its type omits that.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };

  const unlockedDatabase = createDrizzleClient(executeQuery);
  const database = createDrizzleClient((...query) =>
    mutex.runExclusive(() => executeQuery(...query)),
  );
  database.transaction = (callback, config) =>
    mutex.runExclusive(() => unlockedDatabase.transaction(callback, config));
  return database;
}

/** Applies the pending migrations, all or none, then configures the connection. */
export async function prepareDatabase(
  database: Database,
  migrations: Migrations = bundledMigrations,
): Promise<void> {
  // A migration that rebuilds a table drops it first, which must not cascade.
  await database.run('PRAGMA foreign_keys = OFF');
  await database.transaction(async transaction => {
    const [version] = await transaction.get<[number]>('PRAGMA user_version');
    if (version > migrations.length) {
      throw new NewerVersionError('database', version, migrations.length);
    }
    // A current database is not written to, so it opens on a full disk.
    if (version < migrations.length) {
      for (const statement of migrations.slice(version).flat()) {
        await transaction.run(statement);
      }
      await transaction.run(`PRAGMA user_version = ${migrations.length}`);
    }
  });
  await database.run('PRAGMA foreign_keys = ON');
  // By default, deleted rows stay readable in the file's free pages.
  await database.run('PRAGMA secure_delete = ON');
}

/** Empties every table. */
export async function clearDatabase(database: Database): Promise<void> {
  await database.transaction(async transaction => {
    await transaction.run('PRAGMA defer_foreign_keys = ON');
    const tableNames = await transaction.values<[string]>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const [tableName] of tableNames) {
      await transaction.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
    }
  });
}
