import { and, eq, isNull, or, type SQL } from 'drizzle-orm';

import type { Crawl } from '../../domain/crawls/crawl';
import type { Database } from '../database';
import { drinks } from '../drinks/tables';
import { crawls, crawlStops } from './tables';

/** Reads crawls and stops in one statement, so that no write can fall between them. */
async function selectCrawls(
  database: Database,
  condition: SQL | undefined,
): Promise<Crawl[]> {
  const { id, pubId, position, status, arrivedAt } = crawlStops;
  const rows = await database
    .select({
      fields: crawls,
      stop: { id, pubId, position, status, arrivedAt },
    })
    .from(crawls)
    .leftJoin(crawlStops, eq(crawlStops.crawlId, crawls.id))
    .where(condition)
    .orderBy(crawls.updatedAt, position);
  const crawlsById = new Map<string, Crawl>();
  for (const { fields, stop } of rows) {
    const crawl: Crawl = crawlsById.get(fields.id) ?? { ...fields, stops: [] };
    crawlsById.set(crawl.id, crawl);
    if (stop) {
      crawl.stops.push(stop);
    }
  }
  return Array.from(crawlsById.values());
}

/** Also finds a crawl whose deletion awaits upload. */
export async function findCrawl(
  database: Database,
  crawlId: string,
): Promise<Crawl | null> {
  const matches = await selectCrawls(database, eq(crawls.id, crawlId));
  return matches.at(0) ?? null;
}

export function listCrawls(database: Database): Promise<Crawl[]> {
  return selectCrawls(database, isNull(crawls.deletedAt));
}

export async function findActiveCrawl(
  database: Database,
): Promise<Crawl | null> {
  const matches = await selectCrawls(
    database,
    and(eq(crawls.state, 'active'), isNull(crawls.deletedAt)),
  );
  return matches.at(0) ?? null;
}

/** Oldest edit first. */
export function listUnsyncedCrawls(database: Database): Promise<Crawl[]> {
  return selectCrawls(
    database,
    or(eq(crawls.synced, false), eq(crawls.progressSynced, false)),
  );
}

/** The pubs of `crawl.stops` must already be stored. */
export function saveCrawl(database: Database, crawl: Crawl): Promise<void> {
  const { stops, ...fields } = crawl;
  return database.transaction(async transaction => {
    await transaction
      .insert(crawls)
      .values(fields)
      .onConflictDoUpdate({ target: crawls.id, set: fields });
    await transaction
      .delete(crawlStops)
      .where(eq(crawlStops.crawlId, crawl.id));
    if (stops.length > 0) {
      await transaction
        .insert(crawlStops)
        .values(stops.map(stop => ({ ...stop, crawlId: crawl.id })));
    }
  });
}

/** Reads, changes and writes in one transaction. Resolves to null when `crawlId` is not stored. */
export function updateCrawl(
  database: Database,
  crawlId: string,
  change: (crawl: Crawl) => Crawl,
): Promise<Crawl | null> {
  return database.transaction(async transaction => {
    const crawl = await findCrawl(transaction, crawlId);
    if (crawl === null) {
      return null;
    }
    const changedCrawl = change(crawl);
    await saveCrawl(transaction, changedCrawl);
    return changedCrawl;
  });
}

export async function deleteCrawl(
  database: Database,
  crawlId: string,
): Promise<void> {
  await database.delete(crawls).where(eq(crawls.id, crawlId));
}

/** Moves a crawl, with its progress and its drinks, to `newCrawlId`. */
export function changeCrawlId(
  database: Database,
  crawlId: string,
  newCrawlId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await updateCrawl(transaction, crawlId, crawl => ({
      ...crawl,
      id: newCrawlId,
    }));
    await deleteCrawl(transaction, crawlId);
    await transaction
      .update(drinks)
      .set({ crawlId: newCrawlId })
      .where(eq(drinks.crawlId, crawlId));
  });
}
