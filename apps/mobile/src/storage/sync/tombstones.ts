import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { drinkTombstones } from './tables';

type Tombstone = typeof drinkTombstones.$inferSelect;

/** Queues the deletion of a drink for upload. */
export async function saveTombstone(
  database: Database,
  tombstone: Omit<Tombstone, 'synced'>,
): Promise<void> {
  const row = { ...tombstone, synced: false };
  await database
    .insert(drinkTombstones)
    .values(row)
    .onConflictDoUpdate({ target: drinkTombstones.id, set: row });
}

export async function deleteTombstone(
  database: Database,
  drinkId: string,
): Promise<void> {
  await database.delete(drinkTombstones).where(eq(drinkTombstones.id, drinkId));
}

export function findTombstone(
  database: Database,
  drinkId: string,
): Promise<Tombstone | undefined> {
  return database
    .select()
    .from(drinkTombstones)
    .where(eq(drinkTombstones.id, drinkId))
    .get();
}

export function listTombstones(database: Database): Promise<Tombstone[]> {
  return database.select().from(drinkTombstones);
}
