import { addMinutes } from 'date-fns/addMinutes';
import {
  and,
  between,
  eq,
  getTableColumns,
  gt,
  inArray,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import {
  calculateAreaBounds,
  calculateDistanceM,
  sortByDistance,
  type Coordinate,
} from '../../domain/geo';
import type { PubArea } from '../../domain/pubs/nearby';
import type { Pub } from '../../domain/pubs/pub';
import { normalizeSearchText } from '../../domain/pubs/search';
import { buildUpsertSet, splitIntoBatches } from '../batches';
import type { Database } from '../database';
import { pubs } from './tables';

const MAX_SEARCH_RESULT_COUNT = 20;

function buildRow(pub: Pub, cachedAt: string): typeof pubs.$inferInsert {
  return {
    id: pub.id,
    name: pub.name,
    searchText: normalizeSearchText(`${pub.name} ${pub.address ?? ''}`),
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

/**
 * Inserts or replaces each pub, unless a later request has already stored it.
 * A copy dated more than a minute later comes from a clock that has since been
 * set back, and is replaced.
 */
export async function savePubs(
  database: Database,
  records: readonly Pub[],
  cachedAt: string,
): Promise<void> {
  // Binding one JSON array is far cheaper without a JIT than binding 4,000 values.
  const rowsJson = JSON.stringify(records.map(pub => buildRow(pub, cachedAt)));
  const columnValues = Object.keys(getTableColumns(pubs)).map(
    key => sql`value ->> ${key}`,
  );
  await database
    .insert(pubs)
    // MATERIALIZED serialises each element once instead of once per column.
    // SQLite needs a WHERE clause between a SELECT and ON CONFLICT.
    .select(
      sql`with elements as materialized (select value from json_each(${rowsJson}))
        select ${sql.join(columnValues, sql`, `)} from elements where true`,
    )
    .onConflictDoUpdate({
      target: pubs.id,
      set: buildUpsertSet(pubs),
      setWhere: or(
        lte(pubs.cachedAt, cachedAt),
        gt(pubs.cachedAt, addMinutes(cachedAt, 1).toISOString()),
      ),
    });
}

/**
 * Stores the response for `requestedId`. If an import has merged that id into `pub`, its
 * row is refreshed too, but unlisted so that lists show the pub once.
 */
export function saveRequestedPub(
  database: Database,
  requestedId: string,
  pub: Pub,
  cachedAt: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await savePubs(transaction, [pub], cachedAt);
    if (requestedId !== pub.id) {
      await savePubs(transaction, [{ ...pub, id: requestedId }], cachedAt);
      await transaction
        .update(pubs)
        .set({ isListed: false })
        .where(eq(pubs.id, requestedId));
    }
  });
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
  condition?: SQL,
): Promise<Pub[]> {
  const { south, west, north, east } = calculateAreaBounds(area);
  const candidates = await selectPubs(
    database,
    and(
      between(pubs.lat, south, north),
      between(pubs.lon, west, east),
      eq(pubs.isListed, true),
      condition,
    ),
  );
  const matches = candidates.filter(
    pub =>
      (area.includeBars || pub.kind === 'pub') &&
      calculateDistanceM(area, pub) <= area.radiusM,
  );
  return sortByDistance(matches, area);
}

/** In squared degrees of latitude on a flat projection, which is enough to sort by. */
function buildSquaredDistance({ lat, lon }: Coordinate): SQL {
  const north = sql`(${pubs.lat} - ${lat})`;
  const east = sql`(${pubs.lon} - ${lon}) * ${Math.cos((lat * Math.PI) / 180)}`;
  return sql`${north} * ${north} + ${east} * ${east}`;
}

/** Finds pubs in whose name or address every word of `query` starts a word. */
export async function searchCachedPubs(
  database: Database,
  query: string,
  origin: Coordinate | null,
): Promise<Pub[]> {
  const searchText = normalizeSearchText(query);
  if (searchText === '') {
    return [];
  }
  // Unlike LIKE, instr treats % and _ as text.
  const wordConditions = searchText
    .split(' ')
    .map(word => sql`instr(' ' || ${pubs.searchText}, ${` ${word}`}) > 0`);
  const rows = await database
    .select({ record: pubs.record })
    .from(pubs)
    .where(and(eq(pubs.isListed, true), ...wordConditions))
    .orderBy(origin ? buildSquaredDistance(origin) : pubs.searchText)
    .limit(MAX_SEARCH_RESULT_COUNT);
  return rows.map(row => row.record);
}
