import { and, between, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';

import {
  calculateAreaBounds,
  calculateDistanceM,
  sortByDistance,
  type Coordinate,
} from '../../domain/geo';
import type { PubArea } from '../../domain/pubs/nearby';
import type { Pub } from '../../domain/pubs/pub';
import { normaliseSearchText } from '../../domain/pubs/search';
import { buildUpsertSet, splitIntoBatches } from '../batches';
import type { Database } from '../database';
import { pubs } from './tables';

const MAX_SEARCH_RESULT_COUNT = 20;

function buildRow(pub: Pub, cachedAt: string): typeof pubs.$inferInsert {
  return {
    id: pub.id,
    name: pub.name,
    searchText: normaliseSearchText(`${pub.name} ${pub.address ?? ''}`),
    lat: pub.lat,
    lon: pub.lon,
    isListed: !pub.isClosed,
    record: pub,
    cachedAt,
  };
}

async function selectPubs(
  database: Database,
  condition: SQL | undefined,
): Promise<Pub[]> {
  const rows = await database
    .select({ record: pubs.record })
    .from(pubs)
    .where(condition);
  return rows.map(row => row.record);
}

/** Inserts or replaces each pub, unless its stored copy is newer than `cachedAt`. */
export async function savePubs(
  database: Database,
  records: readonly Pub[],
  cachedAt: string,
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    await database
      .insert(pubs)
      .values(batch.map(pub => buildRow(pub, cachedAt)))
      .onConflictDoUpdate({
        target: pubs.id,
        set: buildUpsertSet(pubs),
        setWhere: lte(pubs.cachedAt, cachedAt),
      });
  }
}

export async function getPub(
  database: Database,
  id: string,
): Promise<Pub | null> {
  const [pub] = await selectPubs(database, eq(pubs.id, id));
  return pub ?? null;
}

/** The order is unspecified, and ids that are not cached are omitted. */
export async function listPubsByIds(
  database: Database,
  ids: readonly string[],
): Promise<Pub[]> {
  const records: Pub[] = [];
  for (const batch of splitIntoBatches([...new Set(ids)])) {
    records.push(...(await selectPubs(database, inArray(pubs.id, batch))));
  }
  return records;
}

/** Nearest first. */
export async function listPubsInArea(
  database: Database,
  area: PubArea,
): Promise<Pub[]> {
  const { south, west, north, east } = calculateAreaBounds(area);
  const candidates = await selectPubs(
    database,
    and(
      between(pubs.lat, south, north),
      between(pubs.lon, west, east),
      eq(pubs.isListed, true),
    ),
  );
  const matches = candidates.filter(
    pub =>
      (area.includeBars || pub.kind === 'pub') &&
      calculateDistanceM(area, pub) <= area.radiusM,
  );
  return sortByDistance(matches, area);
}

/** Finds pubs in whose name or address every word of `query` starts a word. */
export async function searchCachedPubs(
  database: Database,
  query: string,
  origin: Coordinate | null,
): Promise<Pub[]> {
  const searchText = normaliseSearchText(query);
  if (searchText === '') {
    return [];
  }
  // Unlike LIKE, instr treats % and _ as text.
  const wordConditions = searchText
    .split(' ')
    .map(word => sql`instr(' ' || ${pubs.searchText}, ${` ${word}`}) > 0`);
  const matches = await selectPubs(
    database,
    and(eq(pubs.isListed, true), ...wordConditions),
  );
  const sortedMatches = origin ? sortByDistance(matches, origin) : matches;
  return sortedMatches.slice(0, MAX_SEARCH_RESULT_COUNT);
}
