import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** Records that a row was deleted, with none of its content. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    entityType: text({ enum: ['drink'] }).notNull(),
    id: text().notNull(),
    updatedAt: text().notNull(),
    synced: integer({ mode: 'boolean' }).notNull(),
  },
  table => [primaryKey({ columns: [table.entityType, table.id] })],
);

/** The server-issued position up to which each collection has been pulled. */
export const syncCursors = sqliteTable('sync_cursors', {
  collection: text({ enum: ['marks', 'drinks'] }).primaryKey(),
  cursor: text(),
});

/** Changes that the server refused, kept until the user dismisses them. */
export const rejectedItems = sqliteTable('rejected_items', {
  id: integer().primaryKey({ autoIncrement: true }),
  message: text().notNull(),
});
