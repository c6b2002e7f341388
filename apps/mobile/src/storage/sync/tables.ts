import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Records that a drink was deleted, with none of its content. */
export const drinkTombstones = sqliteTable('drink_tombstones', {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  synced: integer({ mode: 'boolean' }).notNull(),
});

/** The server-issued position up to which each collection has been pulled. */
export const syncCursors = sqliteTable('sync_cursors', {
  collection: text({ enum: ['marks', 'drinks'] }).primaryKey(),
  cursor: text(),
});

/** Notices of changes that the server refused, kept until the user dismisses them. */
export const rejectedItems = sqliteTable('rejected_items', {
  id: integer().primaryKey({ autoIncrement: true }),
  message: text().notNull(),
});

/** Drinks and saves whose latest upload was refused, so that only this phone has them. */
export const rejectedRecords = sqliteTable('rejected_records', {
  /** A drink's id, or a save's pub id. */
  id: text().primaryKey(),
});
