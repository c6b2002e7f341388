import type { Crawl, CrawlWithPubs } from '../../domain/crawls/crawl';
import type { Database } from '../database';
import { listPubsByIds } from '../pubs/pubRepository';

/** Adds its pub to every stop. A foreign key guarantees that each pub is stored. */
export async function attachPubs(
  database: Database,
  crawls: Crawl[],
): Promise<CrawlWithPubs[]> {
  const pubs = await listPubsByIds(
    database,
    crawls.flatMap(crawl => crawl.stops.map(stop => stop.pubId)),
  );
  const pubsById = new Map(pubs.map(pub => [pub.id, pub]));
  return crawls.map(crawl => ({
    ...crawl,
    stops: crawl.stops.map(stop => {
      const pub = pubsById.get(stop.pubId);
      if (!pub) {
        throw new Error(
          `pubId ${stop.pubId} of crawl ${crawl.id} is not stored`,
        );
      }
      return { ...stop, pub };
    }),
  }));
}
