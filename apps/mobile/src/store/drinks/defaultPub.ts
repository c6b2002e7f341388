import { findDrinkContext } from '../../domain/crawls/drinkContext';
import { getCoordinate } from '../../domain/geo';
import type { Pub } from '../../domain/pubs/pub';
import type { LocationFix } from '../../services/location';
import { listCrawls } from '../../storage/crawls/crawlRepository';
import type { Database } from '../../storage/database';
import { getPub, listPubsInArea } from '../../storage/pubs/pubRepository';
import { isFixStale } from '../pubs/positionSlice';

const NEAREST_PUB_RADIUS_M = 75;

export interface DefaultPub {
  pub: Pub;
  source: 'crawl' | 'nearest';
}

/** The crawl's last arrived stop, else the nearest pub on a fresh and precise fix. */
export async function findDefaultPub(
  database: Database,
  fix: LocationFix | null,
  now: Date,
): Promise<DefaultPub | null> {
  const context = findDrinkContext(await listCrawls(database), now);
  const stopPub = context?.pubId ? await getPub(database, context.pubId) : null;
  if (stopPub && !context?.isAfterFinish) {
    return { pub: stopPub, source: 'crawl' };
  }
  // After the finish the user may have moved on, so their position outranks the final stop.
  const nearbyPubs = await listNearbyPubs(database, fix, now);
  const [nearestPub] = nearbyPubs;
  const hasLeftStop = nearbyPubs.every(pub => pub.id !== stopPub?.id);
  if (nearestPub && hasLeftStop) {
    return { pub: nearestPub, source: 'nearest' };
  }
  return stopPub && { pub: stopPub, source: 'crawl' };
}

async function listNearbyPubs(
  database: Database,
  fix: LocationFix | null,
  now: Date,
): Promise<Pub[]> {
  if (fix === null || fix.isApproximate || isFixStale(fix, now)) {
    return [];
  }
  return listPubsInArea(database, {
    ...getCoordinate(fix),
    radiusM: NEAREST_PUB_RADIUS_M,
    includeBars: true,
  });
}
