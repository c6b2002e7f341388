import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqliteService } from '../../src/services/sqlite';
import { executeStatement } from '../standIns/sqlite';

const FILE_KEY = 'sqlite';
const READ_PATTERN = /^\s*select/i;
const TRANSACTION_START_PATTERN = /^\s*begin/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|rollback)\s*$/i;

async function saveDatabase(database: Database) {
  // Exporting reopens the connection, which resets its pragmas.
  const foreignKeys = executeStatement(database, 'PRAGMA foreign_keys')[0]?.[0];
  const fileBytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  await set(FILE_KEY, fileBytes);
}

/** Lets a browser test make the statements that contain some text hang or fail. */
async function applyInjectedFault(sql: string) {
  const sqlFragment = sessionStorage.getItem('sqliteFaultFragment');
  if (sqlFragment === null || !sql.includes(sqlFragment)) {
    return;
  }
  if (sessionStorage.getItem('sqliteFault') === 'hang') {
    await new Promise(() => {});
  }
  throw new Error(`injected fault in a statement containing ${sqlFragment}`);
}

/** sql.js, saved to IndexedDB before each commit resolves, so that a reload is a restart. */
export const previewSqlite: SqliteService = {
  async openDatabase() {
    const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new sqlJs.Database(await get<Uint8Array>(FILE_KEY));
    let isInTransaction = false;

    return {
      async execute(sql, parameters) {
        await applyInjectedFault(sql);
        const rows = executeStatement(database, sql, parameters);
        if (TRANSACTION_START_PATTERN.test(sql)) {
          isInTransaction = true;
        } else if (TRANSACTION_END_PATTERN.test(sql)) {
          isInTransaction = false;
        }
        if (!isInTransaction && !READ_PATTERN.test(sql)) {
          await saveDatabase(database);
        }
        return rows;
      },
    };
  },
};
