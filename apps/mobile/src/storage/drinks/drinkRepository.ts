import { and, desc, eq, max, ne, sql } from 'drizzle-orm';

import {
  buildDrinkEntry,
  type DrinkEntry,
  type DrinkTemplate,
  type DrinkWithPubName,
} from '../../domain/drinks/drink';
import type { HistoryPage } from '../../domain/drinks/history';
import { calculateUnitTenths } from '../../domain/drinks/units';
import { getNextTimestamp } from '../../domain/timestamps';
import { getUkDate } from '../../domain/ukTime';
import { buildUpsertSet, splitIntoBatches } from '../batches';
import type { Database } from '../database';
import { pubs } from '../pubs/tables';
import {
  deleteTombstone,
  findTombstone,
  saveTombstone,
} from '../sync/tombstones';
import { listDayTotals } from './drinkStatistics';
import { drinks } from './tables';

export type DrinkCursor = Pick<DrinkEntry, 'loggedAt' | 'id'>;

interface DrinkPageQuery {
  /** The last drink of the previous page, or null for the first page. */
  cursor: DrinkCursor | null;
  limit: number;
  pubId?: string;
}

const templateColumns = {
  type: drinks.type,
  name: drinks.name,
  volumeMl: drinks.volumeMl,
  abv: drinks.abv,
};

export const drinkEntryColumns = {
  id: drinks.id,
  ...templateColumns,
  units: sql<number>`${drinks.unitTenths} / 10.0`,
  rating: drinks.rating,
  notes: drinks.notes,
  pubId: drinks.pubId,
  crawlId: drinks.crawlId,
  loggedAt: drinks.loggedAt,
  updatedAt: drinks.updatedAt,
};

export async function saveDrinks(
  database: Database,
  entries: DrinkEntry[],
  { synced }: { synced: boolean },
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const rows = batch.map(entry => ({
      ...entry,
      unitTenths: calculateUnitTenths(entry.volumeMl, entry.abv),
      ukDate: getUkDate(entry.loggedAt),
      synced,
    }));
    await database
      .insert(drinks)
      .values(rows)
      .onConflictDoUpdate({ target: drinks.id, set: buildUpsertSet(drinks) });
  }
}

async function getNextUpdatedAt(database: Database, id: string, now: Date) {
  const storedVersion =
    (await getDrink(database, id)) ?? (await findTombstone(database, id));
  return getNextTimestamp(now, storedVersion?.updatedAt);
}

/** Saves a change made on this phone, cancelling any deletion of the drink. */
export function saveLocalDrink(
  database: Database,
  fields: Omit<DrinkEntry, 'units' | 'updatedAt'>,
  now: Date,
): Promise<DrinkEntry> {
  return database.transaction(async transaction => {
    const updatedAt = await getNextUpdatedAt(transaction, fields.id, now);
    const drink = buildDrinkEntry({ ...fields, updatedAt });
    await saveDrinks(transaction, [drink], { synced: false });
    await deleteTombstone(transaction, drink.id);
    return drink;
  });
}

export function deleteLocalDrink(
  database: Database,
  id: string,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    const updatedAt = await getNextUpdatedAt(transaction, id, now);
    await transaction.delete(drinks).where(eq(drinks.id, id));
    await saveTombstone(transaction, { id, updatedAt });
  });
}

export async function getDrink(
  database: Database,
  id: string,
): Promise<DrinkEntry | null> {
  const rows = await database
    .select(drinkEntryColumns)
    .from(drinks)
    .where(eq(drinks.id, id));
  return rows[0] ?? null;
}

/** Newest first. */
export function listDrinkPage(
  database: Database,
  { cursor, limit, pubId }: DrinkPageQuery,
): Promise<DrinkWithPubName[]> {
  const isAtPub = pubId === undefined ? undefined : eq(drinks.pubId, pubId);
  const isAfterCursor = cursor
    ? sql`(${drinks.loggedAt}, ${drinks.id}) < (${cursor.loggedAt}, ${cursor.id})`
    : undefined;
  return database
    .select({ ...drinkEntryColumns, pubName: pubs.name })
    .from(drinks)
    .leftJoin(pubs, eq(drinks.pubId, pubs.id))
    .where(and(isAtPub, isAfterCursor))
    .orderBy(desc(drinks.loggedAt), desc(drinks.id))
    .limit(limit);
}

export async function getHistoryPage(
  database: Database,
  query: Omit<DrinkPageQuery, 'pubId'>,
): Promise<HistoryPage> {
  const page = await listDrinkPage(database, query);
  const newestDrink = page.at(0);
  const oldestDrink = page.at(-1);
  if (!newestDrink || !oldestDrink) {
    return { drinks: [], days: [] };
  }
  const days = await listDayTotals(database, {
    startDate: getUkDate(oldestDrink.loggedAt),
    endDate: getUkDate(newestDrink.loggedAt),
  });
  return { drinks: page, days };
}

/** Oldest first. */
export function listAllDrinks(database: Database): Promise<DrinkEntry[]> {
  return database
    .select(drinkEntryColumns)
    .from(drinks)
    .orderBy(drinks.loggedAt, drinks.id);
}

export function listDrinkVersions(
  database: Database,
): Promise<Pick<DrinkEntry, 'id' | 'updatedAt'>[]> {
  return database
    .select({ id: drinks.id, updatedAt: drinks.updatedAt })
    .from(drinks);
}

/** Returns the latest drink of each name, newest first. */
export function listNamedTemplates(
  database: Database,
  limit: number,
): Promise<DrinkTemplate[]> {
  // With max() in a query, SQLite reads the other columns from the row that holds the maximum.
  return database
    .select(templateColumns)
    .from(drinks)
    .where(ne(drinks.name, ''))
    .groupBy(sql`lower(${drinks.name})`)
    .orderBy(desc(max(drinks.loggedAt)))
    .limit(limit);
}
