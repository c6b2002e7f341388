import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { DRINK_TYPES } from '../../domain/drinks/drink';
import { pubs } from '../pubs/tables';

export const drinks = sqliteTable(
  'drinks',
  {
    id: text().primaryKey(),
    type: text({ enum: DRINK_TYPES }).notNull(),
    name: text().notNull(),
    volumeMl: integer().notNull(),
    abv: real().notNull(),
    /** An integer, so that sums are exact. */
    unitTenths: integer().notNull(),
    rating: integer(),
    notes: text(),
    pubId: text().references(() => pubs.id),
    /** No foreign key: a synced drink can name a crawl that this phone lacks. */
    crawlId: text(),
    loggedAt: text().notNull(),
    /** The UK date of `loggedAt`, stored because SQLite has no time zones. */
    ukDate: text().notNull(),
    updatedAt: text().notNull(),
    synced: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('drinks_logged_at').on(table.loggedAt, table.id),
    index('drinks_uk_date').on(table.ukDate),
    index('drinks_pub_id').on(table.pubId, table.ukDate),
    index('drinks_crawl_id').on(table.crawlId),
    index('drinks_synced').on(table.synced, table.updatedAt),
  ],
);
