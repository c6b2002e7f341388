import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const BATCH_ROW_COUNT = 250;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    batches.push(rows.slice(index, index + BATCH_ROW_COUNT));
  }
  return batches;
}

/** The `set` of a multi-row upsert that replaces every column except the primary key. */
export function buildUpsertSet(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [
        key,
        sql`excluded.${sql.identifier(toSnakeCase(column.name))}`,
      ]),
  );
}
