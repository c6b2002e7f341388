import { and, desc, eq, inArray, lt, notExists, notInArray } from 'drizzle-orm';

import { calculateDistanceM } from '../../domain/geo';
import {
  getCoveredArea,
  type PubArea,
  type PubPage,
} from '../../domain/pubs/nearby';
import { crawlStops } from '../crawls/tables';
import type { Database } from '../database';
import { drinks } from '../drinks/tables';
import { listPubsInArea, savePubs } from './pubRepository';
import { fetchedAreas, pubs, reports } from './tables';

const MAX_CACHED_PUB_COUNT = 5000;
const MAX_FETCHED_AREA_COUNT = 50;

/** Lets an area count as fetched when the position has only drifted. */
const COVERAGE_TOLERANCE_M = 100;

/** Unlists the pubs in `area` that the response of `fetchedAt` did not replace. */
async function unlistOlderPubs(
  database: Database,
  area: PubArea,
  fetchedAt: string,
) {
  const olderPubs = await listPubsInArea(
    database,
    area,
    lt(pubs.cachedAt, fetchedAt),
  );
  const olderIds = olderPubs.map(pub => pub.id);
  await database
    .update(pubs)
    .set({ isListed: false })
    .where(inArray(pubs.id, olderIds));
}

async function saveFetchedArea(
  database: Database,
  area: PubArea,
  fetchedAt: string,
) {
  await database.insert(fetchedAreas).values({ ...area, fetchedAt });
  const latestIds = database
    .select({ id: fetchedAreas.id })
    .from(fetchedAreas)
    .orderBy(desc(fetchedAreas.id))
    .limit(MAX_FETCHED_AREA_COUNT);
  await database
    .delete(fetchedAreas)
    .where(notInArray(fetchedAreas.id, latestIds));
}

/** Makes the cache agree with the server's unfiltered `page` for `area`. */
export function saveAreaPubs(
  database: Database,
  area: PubArea,
  page: PubPage,
  fetchedAt: string,
): Promise<void> {
  const coveredArea = getCoveredArea(area, page);
  return database.transaction(async transaction => {
    await savePubs(transaction, page.pubs, fetchedAt);
    await unlistOlderPubs(transaction, coveredArea, fetchedAt);
    await saveFetchedArea(transaction, coveredArea, fetchedAt);
  });
}

export async function isAreaFetched(
  database: Database,
  area: PubArea,
): Promise<boolean> {
  const areas = await database.select().from(fetchedAreas);
  return areas.some(
    fetchedArea =>
      (fetchedArea.includeBars || !area.includeBars) &&
      calculateDistanceM(fetchedArea, area) + area.radiusM <=
        fetchedArea.radiusM + COVERAGE_TOLERANCE_M,
  );
}

/**
 * Deletes pubs older than the newest `maxPubCount`, except those that a stop, a
 * drink or a report refers to. Marks live outside SQLite, hence `markedPubIds`.
 */
export async function evictPubs(
  database: Database,
  markedPubIds: string[],
  maxPubCount = MAX_CACHED_PUB_COUNT,
): Promise<void> {
  const [oldestKept] = await database
    .select({ cachedAt: pubs.cachedAt })
    .from(pubs)
    .orderBy(desc(pubs.cachedAt))
    .limit(1)
    .offset(maxPubCount - 1);
  if (!oldestKept) {
    return;
  }
  await database.transaction(async transaction => {
    const unreferencedConditions = [crawlStops, drinks, reports].map(table =>
      notExists(
        transaction.select().from(table).where(eq(table.pubId, pubs.id)),
      ),
    );
    await transaction
      .delete(pubs)
      .where(
        and(
          lt(pubs.cachedAt, oldestKept.cachedAt),
          notInArray(pubs.id, markedPubIds),
          ...unreferencedConditions,
        ),
      );
    await transaction
      .delete(fetchedAreas)
      .where(lt(fetchedAreas.fetchedAt, oldestKept.cachedAt));
  });
}
