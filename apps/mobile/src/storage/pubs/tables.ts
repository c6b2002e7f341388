import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Pub, Weekday } from '../../domain/pubs/pub';
import type { PubReport } from '../../domain/pubs/reports';

/** `record` is the pub. The other columns are copies that queries filter and join on. */
export const pubs = sqliteTable(
  'pubs',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** The normalised name and address. */
    searchText: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    /** False once the server no longer lists the pub. It still opens by id. */
    isListed: integer({ mode: 'boolean' }).notNull(),
    record: text({ mode: 'json' }).$type<Pub>().notNull(),
    cachedAt: text().notNull(),
  },
  table => [
    index('pubs_position').on(table.lat, table.lon),
    index('pubs_cached_at').on(table.cachedAt),
  ],
);

/** Circles whose pubs are all cached, so that "no pubs here" differs from "never loaded". */
export const fetchedAreas = sqliteTable('fetched_areas', {
  id: integer().primaryKey({ autoIncrement: true }),
  lat: real().notNull(),
  lon: real().notNull(),
  radiusM: real().notNull(),
  includeBars: integer({ mode: 'boolean' }).notNull(),
  fetchedAt: text().notNull(),
});

export const reports = sqliteTable(
  'reports',
  {
    pubId: text()
      .notNull()
      .references(() => pubs.id),
    subject: text().$type<PubReport['subject']>().notNull(),
    quizDay: text().$type<Weekday>(),
    isPresent: integer({ mode: 'boolean' }),
    userId: text().notNull(),
    updatedAt: text().notNull(),
    synced: integer({ mode: 'boolean' }).notNull(),
  },
  table => [primaryKey({ columns: [table.pubId, table.subject] })],
);
