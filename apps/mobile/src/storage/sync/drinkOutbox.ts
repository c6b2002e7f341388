import { and, eq, inArray, or } from 'drizzle-orm';

import type { DrinkEntry } from '../../domain/drinks/drink';
import { buildUpsertSet } from '../batches';
import type { Database } from '../database';
import { drinkEntryColumns, saveDrinks } from '../drinks/drinkRepository';
import { drinks } from '../drinks/tables';
import { drinkTombstones } from './tables';

type DrinkVersion = Pick<DrinkEntry, 'id' | 'updatedAt'>;

export interface DrinkBatch {
  entries: DrinkEntry[];
  deletions: DrinkVersion[];
}

/** A drink's id is in exactly one of these tables. */
const DRINK_TABLES = [drinks, drinkTombstones];

/** Returns at most `limit` rows in total, oldest first. */
export async function listUnsyncedDrinks(
  database: Database,
  limit: number,
): Promise<DrinkBatch> {
  return database.transaction(async transaction => {
    const deletions = await transaction
      .select({ id: drinkTombstones.id, updatedAt: drinkTombstones.updatedAt })
      .from(drinkTombstones)
      .where(eq(drinkTombstones.synced, false))
      .orderBy(drinkTombstones.updatedAt)
      .limit(limit);
    const entries = await transaction
      .select(drinkEntryColumns)
      .from(drinks)
      .where(eq(drinks.synced, false))
      .orderBy(drinks.updatedAt)
      .limit(limit - deletions.length);
    return { entries, deletions };
  });
}

export async function countUnsyncedDrinks(database: Database): Promise<number> {
  const counts = await Promise.all(
    DRINK_TABLES.map(table => database.$count(table, eq(table.synced, false))),
  );
  return counts.reduce((sum, count) => sum + count);
}

/** A row whose `updatedAt` has changed since `uploadedVersions` was read stays queued. */
export async function markDrinksSynced(
  database: Database,
  uploadedVersions: DrinkVersion[],
): Promise<void> {
  if (uploadedVersions.length === 0) {
    return;
  }
  for (const table of DRINK_TABLES) {
    const conditions = uploadedVersions.map(({ id, updatedAt }) =>
      and(eq(table.id, id), eq(table.updatedAt, updatedAt)),
    );
    await database
      .update(table)
      .set({ synced: true })
      .where(or(...conditions));
  }
}

export async function queueAllDrinks(database: Database): Promise<void> {
  for (const table of DRINK_TABLES) {
    await database.update(table).set({ synced: false });
  }
}

async function findUnsyncedIds(
  database: Database,
  ids: string[],
): Promise<Set<string>> {
  const rows = await Promise.all(
    DRINK_TABLES.map(table =>
      database
        .select({ id: table.id, synced: table.synced })
        .from(table)
        .where(inArray(table.id, ids)),
    ),
  );
  return new Set(getIds(rows.flat().filter(row => !row.synced)));
}

function getIds(rows: { id: string }[]): string[] {
  return rows.map(row => row.id);
}

/** Skips drinks with a queued change: the server picks the winner when that change is uploaded. */
export async function applyPulledDrinks(
  database: Database,
  batch: DrinkBatch,
): Promise<void> {
  const unsyncedIds = await findUnsyncedIds(
    database,
    getIds([...batch.entries, ...batch.deletions]),
  );
  const entries = batch.entries.filter(({ id }) => !unsyncedIds.has(id));
  const deletions = batch.deletions.filter(({ id }) => !unsyncedIds.has(id));

  await saveDrinks(database, entries, { synced: true });
  await database
    .delete(drinkTombstones)
    .where(inArray(drinkTombstones.id, getIds(entries)));

  if (deletions.length > 0) {
    await database.delete(drinks).where(inArray(drinks.id, getIds(deletions)));
    await database
      .insert(drinkTombstones)
      .values(deletions.map(deletion => ({ ...deletion, synced: true })))
      .onConflictDoUpdate({
        target: drinkTombstones.id,
        set: buildUpsertSet(drinkTombstones),
      });
  }
}
