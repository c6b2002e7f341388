import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Crawl, CrawlState, StopStatus } from '../../domain/crawls/crawl';
import type { Leg } from '../../domain/crawls/leg';
import { pubs } from '../pubs/tables';

export const crawls = sqliteTable('crawls', {
  id: text().primaryKey(),
  name: text().notNull(),
  date: text().notNull(),
  startTime: text(),
  minutesPerStop: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  state: text().$type<CrawlState>().notNull(),
  currentIndex: integer().notNull(),
  presentStopId: text(),
  startedAt: text(),
  lastActivityAt: text(),
  finishedAt: text(),
  role: text().$type<Crawl['role']>().notNull(),
  ownerId: text(),
  shareCode: text(),
  shareUrl: text(),
  codeValidUntil: text(),
  memberCount: integer().notNull(),
  isDetached: integer({ mode: 'boolean' }).notNull(),
  sharesProgress: integer({ mode: 'boolean' }).notNull(),
  ownerStopId: text(),
  ownerStopReachedAt: text(),
  synced: integer({ mode: 'boolean' }).notNull(),
  progressSynced: integer({ mode: 'boolean' }).notNull(),
  deletedAt: text(),
});

export const crawlStops = sqliteTable(
  'crawl_stops',
  {
    id: text().notNull(),
    crawlId: text()
      .notNull()
      .references(() => crawls.id, { onDelete: 'cascade' }),
    pubId: text()
      .notNull()
      .references(() => pubs.id),
    position: integer().notNull(),
    status: text().$type<StopStatus>().notNull(),
    arrivedAt: text(),
  },
  table => [
    primaryKey({ columns: [table.crawlId, table.id] }),
    index('crawl_stops_pub_id').on(table.pubId),
  ],
);

/** Walking routes between pubs, shared by all crawls. */
export const legs = sqliteTable('legs', {
  key: text().primaryKey(),
  leg: text({ mode: 'json' }).$type<Leg>().notNull(),
  savedAt: text().notNull(),
});
